export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
