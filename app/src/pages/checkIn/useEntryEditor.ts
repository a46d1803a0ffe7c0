import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { draftOf } from "../../state/athlete/draft";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useRecords } from "../../state/athlete/useRecords";
import { hasUnsentAnswers } from "../../state/athlete/unsentAnswers";

/** Opens and cancels an edit of today's entry. An unsent earlier form stays on offer through both. */
export const useEntryEditor = () => {
  const { draft, sync } = useSignedIn();
  const { entries } = useRecords();
  return {
    open: (entry: Entry) => {
      const stale = draft.get();
      const isOnOffer = stale?.date === entry.date && hasUnsentAnswers(stale, entry);
      const leftOver = isOnOffer ? { ...stale, leftOver: undefined } : undefined;
      draft.set({ ...draftOf(entry, sync.shownVersionsOn(entry.date), entries), leftOver });
    },
    cancel: () => draft.set(draft.get()?.leftOver ?? null),
  };
};
