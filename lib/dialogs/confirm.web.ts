import type { Question } from './question';

/** React Native's Alert does nothing in a browser. */
export async function confirm({ title, message }: Question): Promise<boolean> {
  return window.confirm(`${title}\n\n${message}`);
}
