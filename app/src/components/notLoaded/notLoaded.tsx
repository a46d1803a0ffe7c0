import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../helpers/describeError";
import { NotUnderstood, Unreachable, isTransient } from "../../helpers/failures";
import { Button } from "../button/button";
import { EmptyState } from "../emptyState/emptyState";
import { Loading } from "../emptyState/loading";
import { NeedsUpdate } from "./needsUpdate";

interface NotLoadedProps {
  query: { error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };
}

/** Stands in for server data that is not here: still loading, offline or refused. */
export const NotLoaded = ({ query }: NotLoadedProps) => {
  const { t } = useTranslation();
  // Each new try clears the error, and the screen would blink every few seconds while offline.
  const [error, setError] = useState(query.error);
  if (query.error && query.error !== error) setError(query.error);

  if (!error) return <Loading />;
  // The page's own banner already has the Retry for these two.
  if (error instanceof NotUnderstood) return <NeedsUpdate />;
  if (error instanceof Unreachable) {
    return <EmptyState title={t("lists.offline")} detail={t("lists.offlineDetail")} />;
  }
  return (
    <EmptyState title={t("lists.failed")} detail={describeError(t, error)}>
      {isTransient(error) && (
        <Button
          kind="outlined"
          label={t("common.retry")}
          isBusy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      )}
    </EmptyState>
  );
};
