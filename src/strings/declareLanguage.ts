/** Phones know the app's language from its locales. The browser's twin tells the page. */
export function declareLanguage(_language: string): void {}
