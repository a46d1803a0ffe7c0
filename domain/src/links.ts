// The links that let someone in. A secret is only ever in the fragment, which a browser sends to
// no server, so that it reaches no log, Referer or mail scanner's request.

export interface Link {
  kind: "invite" | "signIn";
  /** An invite's code, or the token of a mailed link or of a coach's sign-in code. */
  secret: string;
  /** As the link states it. Anyone can make a link, so check it like a typed address. */
  serverUrl: string | null;
}

export const inviteLink = (serverUrl: string, code: string): string =>
  `${serverUrl}/app/join#code=${encodeURIComponent(code)}`;

export const signInLink = (serverUrl: string, token: string): string =>
  `${serverUrl}/app/#sign-in=${encodeURIComponent(token)}`;

/** Hands a link from a browser to the phone app. It never leaves the phone. */
export const phoneAppLink = ({ kind, secret, serverUrl }: Link): string => {
  const start = kind === "invite" ? "join?code" : "sign-in?token";
  const server = encodeURIComponent(serverUrl ?? "");
  return `athletemonitor://${start}=${encodeURIComponent(secret)}&server=${server}`;
};

const WEB_LINK = /(https?:\/\/[^\s/?#]+)\/app\b[^\s#]*#(code|sign-in)=([\w-]+)/i;
// Only well-formed escapes of ASCII, as decoding throws on a broken one.
const PHONE_APP_LINK = /^athletemonitor:\/\/(join|sign-in)\/?\?((?:[^%#]|%[0-7][0-9a-f])*)(?:#|$)/i;

const readWebLink = (text: string): Link | null => {
  const [, serverUrl, name, secret] = WEB_LINK.exec(text) ?? [];
  if (!serverUrl || !secret) return null;
  return { kind: name?.toLowerCase() === "code" ? "invite" : "signIn", secret, serverUrl };
};

const readPhoneAppLink = (text: string): Link | null => {
  const [, host, query = ""] = PHONE_APP_LINK.exec(text) ?? [];
  const valueOf = (name: string) =>
    decodeURIComponent(new RegExp(`(?:^|&)${name}=([^&]*)`).exec(query)?.[1] ?? "");
  const kind = host?.toLowerCase() === "join" ? "invite" : "signIn";
  const secret = valueOf(kind === "invite" ? "code" : "token");
  return secret ? { kind, secret, serverUrl: valueOf("server") || null } : null;
};

/** Reads any of these links. One for a browser may stand inside a whole pasted message. */
export const readLink = (text: string): Link | null =>
  readPhoneAppLink(text.trim()) ?? readWebLink(text);
