export function setPageLanguage(language) {
  document.documentElement.lang = language;
}
