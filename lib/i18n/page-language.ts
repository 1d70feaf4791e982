/** Only a browser has a page. */
export function declarePageLanguage(_language: string): void {}
