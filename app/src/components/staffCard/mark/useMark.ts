import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { isRefusedAs } from "../../../helpers/failures";
import { changeLog } from "../../../state/dashboard/changeLog";
import { queryClient } from "../../../state/network/queryClient";
import { useSignedIn } from "../../../state/account/useSignedIn";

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

  // A reply may be lost, or a colleague be quicker. Once the card shows it done, nothing failed.
  const isDone = error !== null && variables.mark?.at !== card.mark?.at;
  // With no button left, the error could never be cleared by trying again.
  const hasNothingToMark = error !== null && !isOutdated(error) && !card.isNew && !card.mark;
  const isErrorObsolete = isDone || hasNothingToMark;
  useEffect(() => {
    if (isErrorObsolete) reset();
  }, [isErrorObsolete, reset]);

  return {
    toggle: () => mutate(card),
    isPending,
    error: isErrorObsolete ? null : error,
  };
};
