/** A screen reader picks its voice by this. */
export function declarePageLanguage(language: string): void {
  document.documentElement.lang = language;
}
