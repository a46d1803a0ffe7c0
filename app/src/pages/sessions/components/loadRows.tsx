import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { isReachableAtom } from "../../../api/connectionStatus";
import { LoadRow } from "../../../components/rating/loadRow";
import { useSignedIn } from "../../../state/account/useSignedIn";
import type { ShownLoad } from "../../../sync/staff/shownSessions";

interface LoadRowsProps {
  loads: ShownLoad[];
  onPress: ((load: ShownLoad) => void) | undefined;
}

/** A session's athletes by name, each with their rating and whether it still waits on this device. */
export const LoadRows = ({ loads, onPress }: LoadRowsProps) => {
  const { t } = useTranslation();
  const isReachable = useAtomValue(isReachableAtom);
  const sendFailure = useAtomValue(useSignedIn().sync.sendFailureAtom);
  // For a rating that arrives at once, the line would only make the rows jump.
  const note = !isReachable || sendFailure ? t("sync.savedOffline") : undefined;
  return loads.map((load) => (
    <LoadRow
      key={load.id}
      title={load.displayName}
      load={load}
      note={load.isWaiting ? note : undefined}
      onPress={onPress && (() => onPress(load))}
    />
  ));
};
