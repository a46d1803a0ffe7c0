import { SIGN_IN_DAYS } from "@athlete-monitor/domain/api/accounts";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { readTokens } from "../../api/tokens";
import { onWake } from "../../device/connectivity";
import { vault } from "../../device/vault";
import { coalesce } from "../../helpers/coalesce";
import { isTransient } from "../../helpers/failures";
import { signOutsFormat, type SignOut } from "../../storage/formats/signOuts";
import type { Owner } from "../../storage/keys";
import { createStored } from "../../storage/stored";
import { isReachableAtom } from "../../api/connectionStatus";
import { clock, quietTransportTo } from "../network/connection";
import { inBackground, storage, store } from "../store";

// A sign-out wipes the tokens at once, with or without a network. What stays is the refresh token's
// hash, with which the server ends that sign-in and does nothing else.

const RETRY_MS = 15_000;

const unsentSignOuts = createStored(storage, "signOuts", signOutsFormat, []);

/** Resolves with false while another try could help. */
const trySignOut = async ({ serverUrl, refreshTokenHash, signedOutAt }: SignOut) => {
  try {
    await quietTransportTo(serverUrl).call("endSignIn", { body: { refreshTokenHash } });
    return true;
  } catch (error) {
    const hasRunOut = clock.now() - signedOutAt > SIGN_IN_DAYS * DAY_MS;
    return hasRunOut || !isTransient(error);
  }
};

let stopWaiting: (() => void) | undefined;

const waitForContact = (retry: () => void) => {
  const timer = setInterval(retry, RETRY_MS);
  const stops = [onWake(retry), store.sub(isReachableAtom, retry), () => clearInterval(timer)];
  return () => stops.forEach((stop) => stop());
};

const sendSignOuts = coalesce(async () => {
  for (const signOut of await unsentSignOuts.load()) {
    if (!(await trySignOut(signOut))) continue;
    await unsentSignOuts.update((all) =>
      all.filter(({ refreshTokenHash }) => refreshTokenHash !== signOut.refreshTokenHash),
    );
  }
  if (unsentSignOuts.get().length > 0) stopWaiting ??= waitForContact(resumeSignOuts);
  else {
    stopWaiting?.();
    stopWaiting = undefined;
  }
});

/** Tells each server of its sign-outs, and goes on trying for as long as any is left. */
export const resumeSignOuts = (): void => inBackground(sendSignOuts());

/** Call it before the tokens are wiped. */
export const finishSignOutLater = async (owner: Owner): Promise<void> => {
  const tokens = await readTokens(vault, owner);
  if (!tokens) return;
  const refreshTokenHash = bytesToHex(sha256(utf8ToBytes(tokens.refreshToken)));
  const signOut = { serverUrl: owner.serverUrl, refreshTokenHash, signedOutAt: clock.now() };
  await unsentSignOuts.update((all) => [...all, signOut]);
  stopWaiting ??= waitForContact(resumeSignOuts);
};
