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
        steps.set(target, (steps.get(target) ?? new Set()).add(`${transform} ${opacity}`));
        // Appearing, finding its place and going take an element through a few states at most.
        if (steps.get(target).size > 4) note(target);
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
