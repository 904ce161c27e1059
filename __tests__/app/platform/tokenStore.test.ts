import { tokenStore } from '../../../src/platform/tokenStore';
import { keychain, nativeKeychain } from '../support/keychain';
import { reinstall } from '../support/phone';

const ann = { email: 'ann@example.org', token: 'first-token' };
const bob = { email: 'bob@example.org', token: 'second-token' };

it('reads null from an empty keychain', async () => {
  expect(await tokenStore.read()).toBeNull();
});

it('holds only the latest sign-in', async () => {
  await tokenStore.write(ann);
  await tokenStore.write(bob);
  expect(await tokenStore.read()).toEqual(bob);
  expect(keychain.entries()).toHaveLength(1);
});

it('stores it for this device only, without a prompt', async () => {
  await tokenStore.write(ann);
  const [{ options }] = keychain.entries();
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('accessControl');
  expect(options).not.toHaveProperty('cloudSync');
});

it('leaves nothing after clearing, however often', async () => {
  await tokenStore.write(ann);
  await tokenStore.clear();
  await tokenStore.clear();
  expect(keychain.entries()).toEqual([]);
});

it('tells a failed read from an empty one', async () => {
  await tokenStore.write(ann);
  keychain.failNext('read');
  await expect(tokenStore.read()).rejects.toThrow(Error);
  expect(await tokenStore.read()).toEqual(ann);
});

it('rejects when a write or clear throws', async () => {
  keychain.failNext('write');
  await expect(tokenStore.write(ann)).rejects.toThrow(Error);
  keychain.failNext('clear');
  await expect(tokenStore.clear()).rejects.toThrow(Error);
});

it('rejects when a write or clear answers false', async () => {
  jest
    .spyOn(nativeKeychain, 'setGenericPasswordForOptions')
    .mockResolvedValueOnce(false as never);
  jest
    .spyOn(nativeKeychain, 'resetGenericPasswordForOptions')
    .mockResolvedValueOnce(false);
  await expect(tokenStore.write(ann)).rejects.toThrow('did not save');
  await expect(tokenStore.clear()).rejects.toThrow('did not clear');
});

it('still finds the sign-in after a reinstall on iOS alone', async () => {
  await tokenStore.write(ann);
  reinstall('ios');
  expect(await tokenStore.read()).toEqual(ann);
  reinstall('android');
  expect(await tokenStore.read()).toBeNull();
});
