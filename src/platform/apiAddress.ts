import { buildSettings } from './buildSettings';

// Android reaches the developer's machine here through `adb reverse`.
const DEVELOPMENT_SERVER = 'http://127.0.0.1:4000';

/** Null in a release build with no https address: passwords would travel bare. */
export function apiAddress(): string | null {
  const { apiUrl } = buildSettings;
  if (__DEV__) {
    return apiUrl || DEVELOPMENT_SERVER;
  }
  return /^https:\/\//i.test(apiUrl) ? apiUrl : null;
}
