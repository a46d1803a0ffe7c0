import type { Me } from "@athlete-monitor/domain/api/accounts";
import { isStaff } from "@athlete-monitor/domain/roles";
import { createClient } from "../../api/client";
import { vault } from "../../device/vault";
import { closureKeyFormat } from "../../storage/formats/closureKey";
import { lastDashboardFormat } from "../../storage/formats/lastDashboard";
import { cacheFolder } from "../../storage/keys";
import { createStored } from "../../storage/stored";
import { createSync } from "../../sync/createSync";
import { retryDelay } from "../../sync/backoff";
import { countUnsent } from "../../sync/outbox";
import { clock, transportTo } from "../network/connection";
import { storage, store } from "../store";
import { isWorthKeeping } from "../athlete/unsentAnswers";

/** What only this device holds. */
export interface Unsent {
  saves: number;
  /** A check-in's form has answers that were not submitted. */
  hasForm: boolean;
}

export const folderOf = (serverUrl: string, { user, team, role }: Me) =>
  cacheFolder({ serverUrl, userId: user.id }, team?.id ?? null, role);

/** Opens the client and the stored data of one server, user, team and role. A change opens another. */
export const openWorkspace = async (serverUrl: string, me: Me, onSignedOut: () => void) => {
  const owner = { serverUrl, userId: me.user.id };
  const folder = folderOf(serverUrl, me);
  const transport = transportTo(serverUrl);
  const { exclusive } = storage.disk;
  const client = createClient({ owner, transport, vault, exclusive, onSignedOut });
  const sync = createSync({
    storage,
    client,
    owner,
    teamId: me.team?.id ?? null,
    isStaff: isStaff(me.role),
    cacheFolder: folder,
    now: clock.now,
    retryDelay,
  });
  const { draft } = sync;
  const lastDashboard = createStored(storage, `${folder}dashboard`, lastDashboardFormat, null);
  const closureKey = createStored(storage, `${folder}closureKey`, closureKeyFormat, null);
  await Promise.all([sync.load(), lastDashboard.load(), closureKey.load()]);
  await sync.forgetDeleted(me.dataDeletedAt);

  const unsent = (): Unsent | null => {
    const saves = countUnsent(store.get(sync.outboxAtom));
    const hasForm = isWorthKeeping(draft.get(), store.get(sync.recordsAtom).entries);
    return saves > 0 || hasForm ? { saves, hasForm } : null;
  };

  return {
    folder,
    serverUrl,
    client,
    sync,
    draft,
    lastDashboard,
    closureKey,
    unsent,
    discardUnsent: () => Promise.all([sync.discardQueue(), draft.update(() => null)]),
    downloadRecords:
      me.team && (isStaff(me.role) ? sync.downloadPitchSide : sync.downloader(me.team)),
    close: () => Promise.all([sync.close(), lastDashboard.close(), closureKey.close()]),
  };
};

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
