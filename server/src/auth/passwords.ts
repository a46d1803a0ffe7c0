import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they encode the same accented letter.
const canonical = (password: string) => password.normalize("NFKC");

export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

/** Takes as long without a stored hash as with one, so timing does not show who has an account. */
export const isRightPassword = async (stored: string | null | undefined, password: string) => {
  if (stored) return verify(stored, canonical(password));
  await hashPassword(password);
  return false;
};
