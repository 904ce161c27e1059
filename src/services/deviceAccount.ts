import { createAccount, type Account } from '../account/account';
import { createApiClient } from '../account/apiClient';
import { apiAddress } from '../platform/apiAddress';
import { databaseFiles } from '../platform/database';
import { tokenStore } from '../platform/tokenStore';

/** The account, joined to this device's own services. */
export function createDeviceAccount(): Account {
  return createAccount({
    api: createApiClient(apiAddress()),
    tokenStore,
    files: databaseFiles,
    // Nothing outside the database belongs to an account yet.
    traces: { restore: async () => {}, clear: async () => {} },
  });
}
