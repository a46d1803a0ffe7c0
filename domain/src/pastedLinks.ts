import { INVITE_CODE_LENGTH } from "./api/teams";
import { readLink, type Link } from "./links";
import { readSignInCode } from "./signInCodes";
import { plainCode } from "./typed";

const INVITE_CODE = new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`);
/** A mailed link's token, copied without the rest. */
const TOKEN = /^[\w-]{43}$/;

/** Any link, or the code from one. A code alone names no server. */
export const readLinkOrCode = (pasted: string): Link | null => {
  const link = readLink(pasted);
  if (link) return link;
  const code = plainCode(pasted);
  if (INVITE_CODE.test(code)) return { kind: "invite", secret: code, serverUrl: null };
  const secret = readSignInCode(code) ?? TOKEN.exec(pasted.trim())?.[0];
  return secret ? { kind: "signIn", secret, serverUrl: null } : null;
};
