import { Appearance } from 'react-native';
import type { ThemeChoice } from '../domain/entities';

/** Makes the system's own parts, such as pickers and the keyboard, match. */
export function applyThemeChoice(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

/** A phone scales text by itself, so nothing is left for the theme to do. */
export function unappliedTextScale(): number {
  return 1;
}
