import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeFetchError } from "../../helpers/describeError";
import { Unreachable } from "../../helpers/failures";
import { staleReasonAtom } from "../../state/network/recovery";
import { EmptyState } from "../emptyState/emptyState";
import { Loading } from "../emptyState/loading";

interface NotDownloadedProps {
  offline: { title: string; detail: string };
}

/** Stands in for an athlete's records until the phone has its first copy. */
export const NotDownloaded = ({ offline }: NotDownloadedProps) => {
  const { t } = useTranslation();
  const error = useAtomValue(staleReasonAtom);
  if (!error) return <Loading />;
  if (error instanceof Unreachable) return <EmptyState {...offline} />;
  return <EmptyState title={t("lists.failed")} detail={describeFetchError(t, error)} />;
};
