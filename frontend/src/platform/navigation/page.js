// Only a web page has a language and a title.
export const setPageLanguage = () => {};
export const setPageTitle = () => {};
