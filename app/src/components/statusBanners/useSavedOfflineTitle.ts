import { dateIn } from "@athlete-monitor/domain/teamDay";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import type { SignedIn } from "../../state/account/signedIn";
import { clockAtom } from "../../state/team/useToday";
import { pendingCheckInsOn } from "../../sync/shownVersions";

/** Alone, "Saved offline" reads as today's check-in. When that is not what waits, it names what does. */
export const useSavedOfflineTitle = ({ sync, me }: Pick<SignedIn, "sync" | "me">): string => {
  const { t } = useTranslation();
  const formats = useFormats();
  const outbox = useAtomValue(sync.outboxAtom);
  const { pending } = outbox;
  const zone = me.team?.timezone;
  const today = useAtomValue(useMemo(() => clockAtom((now) => zone && dateIn(zone, now)), [zone]));
  const last = pending.at(-1);
  if (!last || (today && pendingCheckInsOn(outbox, today).length > 0)) {
    return t("sync.savedOffline");
  }
  // A coach's queue is mostly the ratings of one session, so those are counted.
  const named =
    last.table === "staffRating"
      ? pending.filter(({ table, date }) => table === last.table && date === last.date)
      : [last];
  const save = t(`sync.saves.${last.table}`, { day: formats.day(last.date), count: named.length });
  const others = pending.length - named.length;
  return t(others > 0 ? "sync.savedOfflineAndMore" : "sync.savedOfflineOne", { save, others });
};
