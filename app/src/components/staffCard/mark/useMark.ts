import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { isRefusedAs } from "../../../helpers/failures";
import { changeLog } from "../../../state/dashboard/changeLog";
import { queryClient } from "../../../state/server/queryClient";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useUntilOver } from "../../../state/server/useUntilOver";

const isOutdated = (error: unknown) => isRefusedAs(error, "card_changed");

/** Marks the version of the card that is shown, or undoes the mark that it shows. */
export const useMark = (card: AthleteCard) => {
  const { client } = useSignedIn();
  const showAgain = () => {
    changeLog.note([card.athleteId]);
    return queryClient.invalidateQueries();
  };
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: ({ athleteId: id, version, mark }: AthleteCard) =>
      mark
        ? client.call("undoMark", { params: { id }, body: { markedAt: mark.at } })
        : client.call("markCard", { params: { id }, body: { version } }),
    onSuccess: showAgain,
    onError: (refusal) => (isOutdated(refusal) ? showAgain() : undefined),
  });

  // A reply may be lost, or a colleague be quicker: once the card shows it done, nothing failed.
  const isMoot = error !== null && variables.mark?.at !== card.mark?.at;
  useEffect(() => {
    if (isMoot) reset();
  }, [isMoot, reset]);

  return {
    toggle: () => mutate(card),
    isPending,
    error: useUntilOver(isMoot ? null : error),
  };
};
