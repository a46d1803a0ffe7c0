import { INVITE_CODE_LENGTH } from "./api/teams";
import { readLink, type Link } from "./links";
import { readSignInCode } from "./signInCodes";
import { plainCode } from "./typed";

const INVITE_CODE = new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`);
/** A mailed link's token, copied without the rest. */
const TOKEN = /^[\w-]{43}$/;

const ESCAPED_ASCII = /%[0-7][\da-f]/gi;

/** Mail services put a link, escaped, into the query of one of their own, and may do so twice. */
const readWrappedLink = (text: string): Link | null => {
  // Piece by piece, so that the wrapper's own address is never taken for the server's.
  for (const piece of text.split(/[?&\s]/)) {
    const inner = piece.replace(ESCAPED_ASCII, decodeURIComponent);
    const link = inner !== piece && (readWrappedLink(inner) ?? readLink(inner));
    if (link) return link;
  }
  return null;
};

/** Any link, or the code from one. A code alone names no server. */
export const readLinkOrCode = (pasted: string): Link | null => {
  const link = readLink(pasted) ?? readWrappedLink(pasted);
  if (link) return link;
  const code = plainCode(pasted);
  if (INVITE_CODE.test(code)) return { kind: "invite", secret: code, serverUrl: null };
  const secret = readSignInCode(code) ?? TOKEN.exec(pasted.trim())?.[0];
  return secret ? { kind: "signIn", secret, serverUrl: null } : null;
};
