import punycode from "punycode/punycode.js";

// RFC 5321's dot-string, with anything beyond ASCII as RFC 6531 allows. Quoted names are left out.
const MAILBOX = /^[^\s\p{Cc}\p{Cs}"(),.:;<>@[\\\]]+(?:\.[^\s\p{Cc}\p{Cs}"(),.:;<>@[\\\]]+)*$/u;
const DOMAIN = /^(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)$/;

/**
 * The one spelling in which an address is stored and compared: lower case, composed, and with its
 * domain in punycode. Null for what is no address. Not by `URL`, which on a phone has no punycode.
 */
export const readEmail = (typed: string): string | null => {
  const [mailbox = "", domain = "", ...more] = typed
    .replace(/\p{Cf}/gu, "")
    .replace(/[‘’]/g, "'")
    .normalize("NFKC")
    .toLowerCase()
    .normalize("NFC")
    .trim()
    .split("@");
  if (more.length > 0 || !MAILBOX.test(mailbox) || /[\s\p{Cc}\p{Cs}]/u.test(domain)) return null;
  const asciiDomain = punycode.toASCII(domain);
  return DOMAIN.test(asciiDomain) ? `${mailbox}@${asciiDomain}` : null;
};

const respell = (label: string) => {
  try {
    return punycode.toASCII(punycode.toUnicode(label).replaceAll("ß", "ss").replaceAll("ς", "σ"));
  } catch (error) {
    // It only looks like punycode.
    if (error instanceof RangeError) return label;
    throw error;
  }
};

/** An input of type "email" in Chromium turns a domain's ß into ss, and ς into σ. */
export const asChromiumSpells = (email: string): string =>
  email.replace(/(?<=[@.])xn--[a-z\d-]+(?=[^@]*$)/g, respell);
