// Only a web page declares its language.
export const setPageLanguage = () => {};
