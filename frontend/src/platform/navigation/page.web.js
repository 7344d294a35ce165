export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

export function setPageTitle(title) {
  document.title = title;
}
