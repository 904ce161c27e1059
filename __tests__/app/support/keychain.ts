import { Interceptors } from './interceptors';

type Action = 'read' | 'write' | 'clear';
type Options = { service?: string } & Record<string, unknown>;

export interface KeychainEntry {
  username: string;
  password: string;
  options: Options;
}

const entries = new Map<string | undefined, KeychainEntry>();
const interceptors = new Interceptors<Action>();

/** Stands in for the native half of react-native-keychain. */
export const nativeKeychain = {
  async setGenericPasswordForOptions(
    options: Options,
    username: string,
    password: string,
  ) {
    interceptors.announce('write');
    if (!username || !password) {
      throw new Error('you passed empty or null username/password');
    }
    entries.set(options.service, { username, password, options });
    return { service: options.service, storage: 'keychain' };
  },

  async getGenericPasswordForOptions({ service }: Options) {
    interceptors.announce('read');
    const entry = entries.get(service);
    return entry
      ? { service, username: entry.username, password: entry.password }
      : false;
  },

  async resetGenericPasswordForOptions({ service }: Options = {}) {
    interceptors.announce('clear');
    entries.delete(service);
    return true;
  },
};

/** What a test can see of the keychain and do to it. */
export const keychain = {
  entries: (): KeychainEntry[] => [...entries.values()],

  /** Runs before every call until stopped. Throw in it to fail that call. */
  intercept: interceptors.add,

  failNext(failing: Action) {
    interceptors.failOnce(action => action === failing, 'keychain unavailable');
  },

  reset() {
    entries.clear();
    interceptors.clear();
  },
};
