import argon2 from 'argon2';

// OWASP's Argon2id parameters. At the library's 64 MiB, four parallel sign-ins take 256 MiB.
const HASH_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password) {
  return argon2.hash(password, HASH_OPTIONS);
}

/** Computes one hash also without a `passwordHash`, so timing does not reveal unknown emails. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
