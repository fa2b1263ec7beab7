import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they spell an accented letter, hence the normalising. */
export const hashPassword = (password: string) => hash(password.normalize('NFC'));

/** Takes as long with no hash as with one, so that timing does not tell which usernames exist. */
export async function isRightPassword(password: string, passwordHash?: string | null) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
