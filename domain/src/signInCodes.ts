import { plainCode } from "./typed";

/** How long a mailed link or a sign-in code works, and then the right to set a password by it. */
export const LINK_MINUTES = 15;

/**
 * For this long after a sign-in code was used, the account's address cannot be changed unless a
 * mailed link has proved it. A link to that address is how its owner takes the account back.
 */
export const EMAIL_HOLD_DAYS = 30;

/** Over 70 bits, so it needs no limit on guesses, which others could use up. */
export const SIGN_IN_CODE_LENGTH = 16;

/** In fours, for reading off another screen. */
export const groupSignInCode = (code: string): string => code.replace(/.{4}(?!$)/g, "$&-");

/** The bare code, however it was typed; null for what has not a code's shape. */
export const readSignInCode = (typed: string): string | null => {
  const code = plainCode(typed);
  return code.length === SIGN_IN_CODE_LENGTH && /^[A-Z\d]+$/.test(code) ? code : null;
};
