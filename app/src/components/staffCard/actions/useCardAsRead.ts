import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useRef, useState } from "react";
import type { Client } from "../../../api/client";
import { isRefusedAs } from "../../../helpers/failures";
import { changeLog } from "../../../state/dashboard/changeLog";
import { queryClient } from "../../../state/network/queryClient";
import { inBackground } from "../../../state/store";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { SETTLING_MS } from "../mark/settling";

export interface CardDialogProps {
  card: AthleteCard;
  onClose: () => void;
}

/**
 * The card that a dialog shows and builds on. It follows no live change, which could be written
 * over unread. When the server says that it is outdated, the present one takes its place,
 * and the dialog stays busy for a moment, so that a second Enter or tap cannot act on it unread.
 */
export const useCardAsRead = ({ card: opened, onClose }: CardDialogProps) => {
  const { client } = useSignedIn();
  const [card, setCard] = useState(opened);
  const [outdated, setOutdated] = useState<AthleteCard>();
  const isSettling = useRef(false);

  const replaceWith = async (present: AthleteCard) => {
    setOutdated(card);
    setCard(present);
    isSettling.current = true;
    await new Promise<void>((resolve) => setTimeout(resolve, SETTLING_MS));
    isSettling.current = false;
  };

  const finish = () => {
    changeLog.note([card.athleteId]);
    inBackground(queryClient.invalidateQueries());
    onClose();
  };

  const save = async (write: (client: Client) => Promise<unknown>) => {
    if (isSettling.current) return;
    setOutdated(undefined);
    try {
      await write(client);
    } catch (error) {
      if (!isRefusedAs(error, "card_changed")) throw error;
      const { card: present } = await client.call("card", { params: { id: card.athleteId } });
      if (!present) throw error;
      return replaceWith(present);
    }
    finish();
  };

  /** `outdated` is the card on which the last save was refused. */
  return { card, outdated, save };
};
