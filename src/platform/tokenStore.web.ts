import { clear, createStore, get, set } from 'idb-keyval';
import { TOKEN_DATABASE, TOKEN_TABLE } from './browser/storageNames';
import type { StoredSignIn, TokenStore } from './ports';

/** One record, so that a key and its ciphertext are only ever saved together. */
interface SealedSignIn {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const RECORD = 'current';
const store = createStore(TOKEN_DATABASE, TOKEN_TABLE);

/** Scripts can use the key on this origin but can never export it. */
async function seal(signIn: StoredSignIn): Promise<SealedSignIn> {
  const extractable = false;
  const key = await crypto.subtle.generateKey(
    { name: CIPHER, length: 256 },
    extractable,
    ['encrypt', 'decrypt'],
  );
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const plaintext = new TextEncoder().encode(JSON.stringify(signIn));
  const ciphertext = await crypto.subtle.encrypt(
    { name: CIPHER, iv },
    key,
    plaintext,
  );
  return { key, iv, ciphertext };
}

async function unseal(sealed: SealedSignIn): Promise<StoredSignIn> {
  const plaintext = await crypto.subtle.decrypt(
    { name: CIPHER, iv: sealed.iv },
    sealed.key,
    sealed.ciphertext,
  );
  return JSON.parse(new TextDecoder().decode(plaintext));
}

/** Sealing takes time, and a clear must not overtake the write before it. */
async function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  return await navigator.locks.request('bariatric-tracker/token', task);
}

export const tokenStore: TokenStore = {
  read: () =>
    inTurn(async () => {
      const sealed = await get<SealedSignIn>(RECORD, store);
      return sealed ? unseal(sealed) : null;
    }),
  write: signIn => inTurn(async () => set(RECORD, await seal(signIn), store)),
  clear: () => inTurn(() => clear(store)),
};
