import type { ThemeChoice } from '../domain/entities';

const DEFAULT_FONT_PX = 16;

export function applyThemeChoice(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
}

/** Sizes reach the page as pixels, which a browser's text setting ignores. */
export function unappliedTextScale(): number {
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_FONT_PX;
}
