import { NativeModules } from 'react-native';
import { keychain, nativeKeychain } from './keychain';
import { sqlite } from './sqlite';

NativeModules.RNKeychainManager = nativeKeychain;

jest.mock(
  'react-native-sqlite-storage',
  () => require('./sqlite').runningLibrary,
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Gives FlashList a size, without which it draws no rows.
require('@shopify/flash-list/jestSetup');

beforeEach(() => {
  sqlite.reset();
  keychain.reset();
});
