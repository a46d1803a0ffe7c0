import { signInClientFor } from "../network/connection";
import { refreshMe, signIn, signOut, type SignedIn } from "./signedIn";

/** Spends a link's token. Anyone else who is signed in is signed out, once the link proves good. */
export const signInByLink = async (
  { token, serverUrl }: { token: string; serverUrl: string },
  current: SignedIn | null,
): Promise<void> => {
  // As the signed-in user where possible, which tells the server to leave their password alone.
  const isSameServer = current?.serverUrl === serverUrl;
  // The route is public and so never says 401: another call has to renew a stale token.
  if (isSameServer) await refreshMe();
  const accessToken = isSameServer ? await current.client.accessToken() : undefined;
  await signInClientFor(serverUrl, accessToken).asOneAction(async (call) => {
    const answer = await call("redeemLink", { body: { token } });
    const isSameUser = isSameServer && current.me.user.id === answer.user.id;
    if (current && !isSameUser) await signOut(current);
    await signIn(serverUrl, answer);
  });
};
