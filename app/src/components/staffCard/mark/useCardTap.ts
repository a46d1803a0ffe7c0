import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Client } from "../../../api/client";
import { isRefusedAs } from "../../../helpers/failures";
import { changeLog } from "../../../state/dashboard/changeLog";
import { queryClient } from "../../../state/network/queryClient";
import { useSignedIn } from "../../../state/account/useSignedIn";

/** Something that one tap says of a card, and the next takes back. */
export interface CardTap {
  /** Whether the card asks for the tap. */
  isDue: (card: AthleteCard) => boolean;
  /** The time of the tap that the card shows, which Undo would take back. */
  doneAt: (card: AthleteCard) => string | undefined;
  send: (client: Client, card: AthleteCard) => Promise<unknown>;
  undo: (client: Client, card: AthleteCard, doneAt: string) => Promise<unknown>;
}

const isOutdated = (error: unknown) => isRefusedAs(error, "card_changed");

/** Sends the tap for the version of the card that is shown, or undoes the tap that it shows. */
export const useCardTap = (card: AthleteCard, { isDue, doneAt, send, undo }: CardTap) => {
  const { client } = useSignedIn();
  const showAgain = () => {
    changeLog.note([card.athleteId]);
    return queryClient.invalidateQueries();
  };
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (shown: AthleteCard) => {
      const at = doneAt(shown);
      return at ? undo(client, shown, at) : send(client, shown);
    },
    onSuccess: showAgain,
    onError: (refusal) => (isOutdated(refusal) ? showAgain() : undefined),
  });

  const hasButton = isDue(card) || doneAt(card) !== undefined;
  // A reply may be lost, or a colleague be quicker. Once the card shows it done, nothing failed.
  const isDone = error !== null && doneAt(variables) !== doneAt(card);
  // With no button left, the error could never be cleared by trying again.
  const hasNothingToTap = error !== null && !isOutdated(error) && !hasButton;
  const isErrorObsolete = isDone || hasNothingToTap;
  useEffect(() => {
    if (isErrorObsolete) reset();
  }, [isErrorObsolete, reset]);

  return {
    hasButton,
    toggle: () => mutate(card),
    isPending,
    error: isErrorObsolete ? null : error,
  };
};
