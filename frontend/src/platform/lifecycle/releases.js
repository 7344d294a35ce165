// A phone holds the whole app, and its store brings new releases.
export const watchReleases = () => () => {};
