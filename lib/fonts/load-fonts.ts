/** A phone build has the font embedded. See the web twin. */
export function loadFonts(): void {}
