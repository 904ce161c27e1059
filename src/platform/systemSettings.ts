import { Linking } from 'react-native';

/** Opens the page where this app's permissions are granted. */
export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
