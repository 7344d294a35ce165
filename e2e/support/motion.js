/** From now on, notes each CSS animation and transition, and each element that a script moves or fades in steps. */
export const watchForMotion = (page) =>
  page.evaluate(() => {
    const moved = (window.moved = new Set());
    const note = (element) => moved.add(element.textContent || element.outerHTML.slice(0, 100));
    for (const event of ['animationstart', 'transitionrun'])
      addEventListener(event, ({ target }) => note(target));

    const steps = new WeakMap();
    new MutationObserver((changes) => {
      for (const { target } of changes) {
        const { transform, opacity } = target.style;
        if (opacity === '0') continue;
        steps.set(target, (steps.get(target) ?? new Set()).add(`${transform} ${opacity}`));
        // An element that stands still may be seen in a second state, such as disabled.
        if (steps.get(target).size > 2) note(target);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  });

/** What has moved since the last call. */
export const motion = (page) =>
  page.evaluate(() => {
    const moved = [...window.moved];
    window.moved.clear();
    return moved;
  });
