/** OWASP's minimum for argon2id, which is the library's default variant. */
export const HASH_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
