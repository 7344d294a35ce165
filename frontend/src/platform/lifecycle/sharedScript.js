/** A phone's app is one script. */
export const loadSharedScript = async () => {};
