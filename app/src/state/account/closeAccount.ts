import { atom } from "jotai";
import { v4 as uuid } from "uuid";
import { Refusal } from "../../helpers/failures";
import { transportTo } from "../network/connection";
import type { Workspace } from "./workspace";

// Closing an account ends its sign-in. If the reply is lost, the app finds itself signed out and
// cannot tell why. So the request's key is stored first, and repeating the request gives the answer.

const REQUEST = { body: { scope: "my_data", closeAccount: true } } as const;

/** The receipt for the request, which is shown on Sign-in. */
export const hasClosedAccountAtom = atom(false);

export const requestAccountClosure = async ({ client, closureKey }: Workspace): Promise<void> => {
  const key = closureKey.get() ?? uuid();
  await closureKey.update(() => key);
  await client.asOneAction((call) => call("requestDeletion", REQUEST), key);
};

/** With no token the request cannot close anything. It succeeds only as a repeat of one that did. */
export const wasAccountClosed = async ({ serverUrl, closureKey }: Workspace): Promise<boolean> => {
  const key = closureKey.get();
  if (!key) return false;
  try {
    await transportTo(serverUrl).withToken(undefined, key)("requestDeletion", REQUEST);
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.status === 401) return false;
    throw error;
  }
};
