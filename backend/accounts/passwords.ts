import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented letters.
const normalised = (password: string): string => password.normalize('NFKC');

/** argon2id, with the library's defaults of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

/** Takes as long without a hash as with one, so timing does not tell which emails have accounts. */
export async function isPasswordOf(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
