const KEEP_MS = 10_000;

// react-native-web announces nothing. A live region must be in the page before its text is.
const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = message;
  setTimeout(() => line.remove(), KEEP_MS);
}
