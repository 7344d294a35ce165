/** Gives `withLock(name, work)`, which runs the works of one name one after the other. */
export function createLocks() {
  const lastInLine = new Map();
  return (name, work) => {
    const result = (lastInLine.get(name) ?? Promise.resolve()).then(work);
    lastInLine.set(
      name,
      result.catch(() => {}),
    );
    return result;
  };
}
