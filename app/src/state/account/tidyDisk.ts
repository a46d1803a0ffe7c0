import { parseJson } from "../../helpers/parseJson";
import { removeWhere } from "../../storage/disk";
import { readFormat, type Format } from "../../storage/format";
import { draftFormat } from "../../storage/formats/draft";
import { outboxFormat } from "../../storage/formats/outbox";
import type { Account } from "../../storage/formats/account";
import { OUTBOX_PREFIX, isOthersCache, isOthersDraft, outboxKey } from "../../storage/keys";
import { createStored } from "../../storage/stored";
import { isTooOldToSend, withoutExpired } from "../../sync/delivered";
import { EMPTY_OUTBOX } from "../../sync/outbox";
import { clock } from "../network/connection";
import { storage } from "../store";
import { folderOf } from "./workspace";

const { disk } = storage;

/** Undefined for what this release cannot read, which is left for its owner's next sign-in. */
const peek = async <Value>(key: string, format: Format<Value>) => {
  const reading = readFormat(format, parseJson((await disk.read(key)) ?? ""));
  return reading.kind === "whole" ? reading.value : undefined;
};

const removeSpentDraft = (key: string) =>
  disk.exclusive(key, async () => {
    const draft = await peek(key, draftFormat);
    const isSpent = draft === null || (draft && isTooOldToSend(draft.date, clock.now()));
    if (isSpent) await disk.remove([key]);
  });

const removeExpiredCopies = async (key: string) => {
  if (!(await peek(key, outboxFormat))) return;
  const outbox = createStored(storage, key, outboxFormat, EMPTY_OUTBOX);
  await outbox.update((current) => withoutExpired(current, clock.now())).finally(outbox.close);
};

/**
 * Wipes every cache but the one in use. A signed-out user's unsent form and delivered saves wait
 * for them, but not for ever: their account may have been closed on another device.
 */
export const tidyDisk = async (account: Account | null): Promise<void> => {
  const owner = account && { serverUrl: account.serverUrl, userId: account.me.user.id };
  const folder = account && folderOf(account.serverUrl, account.me);
  await removeWhere(disk, (key) => isOthersCache(key, folder) && !isOthersDraft(key, owner));
  // A member's own expire at a download, when the clock is known to be right.
  const inUse = owner && account.me.team && outboxKey(owner);
  for (const key of await disk.keys()) {
    if (isOthersDraft(key, owner)) await removeSpentDraft(key);
    else if (key.startsWith(OUTBOX_PREFIX) && key !== inUse) await removeExpiredCopies(key);
  }
};
