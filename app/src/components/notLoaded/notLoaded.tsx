import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeFetchError } from "../../helpers/describeError";
import { Unreachable } from "../../helpers/failures";
import { EmptyState } from "../emptyState/emptyState";
import { Loading } from "../emptyState/loading";

interface NotLoadedProps {
  query: { error: Error | null };
}

/** Stands in for server data that is not here. The page's own banner has the Retry. */
export const NotLoaded = ({ query }: NotLoadedProps) => {
  const { t } = useTranslation();
  // Each new try clears the error, and the screen would blink every few seconds while offline.
  const [error, setError] = useState(query.error);
  if (query.error && query.error !== error) setError(query.error);

  if (!error) return <Loading />;
  if (error instanceof Unreachable) {
    return <EmptyState title={t("lists.offline")} detail={t("lists.offlineDetail")} />;
  }
  return <EmptyState title={t("lists.failed")} detail={describeFetchError(t, error)} />;
};
