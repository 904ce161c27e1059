import { keychain } from './keychain';
import { sqlite } from './sqlite';

/** The app is killed and started again. Committed data and the keychain stay. */
export function relaunch() {
  sqlite.relaunch();
}

/** The app is removed and installed again. Only iOS keeps the keychain. */
export function reinstall(platform: 'ios' | 'android') {
  sqlite.reset();
  if (platform === 'android') {
    keychain.reset();
  }
}
