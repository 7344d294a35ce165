/** Returns `withLock(name, work)`, a mutex for each name. */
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
