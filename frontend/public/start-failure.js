// Translates and shows the page's own failure notice, for when the app's scripts do not arrive or do not run.
// It keeps to syntax that browsers too old for the app understand. The build puts TEXTS before this text.
/* global TEXTS */
{
  const notice = document.getElementById('failure');
  const part = (name) => notice.querySelector(`[data-text=${name}]`);
  const language = navigator.languages.map((tag) => tag.split('-')[0]).find((code) => TEXTS[code]) || 'en';
  const texts = TEXTS[language];

  const showDutyPhone = ({ dutyPhone }) => {
    if (!dutyPhone) return;
    Object.assign(part('dutyPhone'), {
      innerText: `${texts.dutyPhone}\n${dutyPhone}`,
      href: `tel:${dutyPhone.replace(/[^\d+]/g, '')}`,
    });
  };

  const reveal = () => {
    if (document.getElementById('root').hasChildNodes()) return;
    Object.assign(notice, { lang: language, className: 'revealed' });
    ['title', 'message', 'reload'].forEach((name) => (part(name).textContent = texts[name]));
    fetch('/installation')
      .then((reply) => reply.json())
      .then(showDutyPhone, () => {});
  };

  window.addEventListener(
    'error',
    ({ target }) => (target === window || target.tagName === 'SCRIPT') && reveal(),
    true,
  );
  notice.addEventListener('animationend', reveal);
}
