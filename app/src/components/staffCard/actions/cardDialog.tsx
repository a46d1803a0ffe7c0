import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { ReplyDialog } from "./replyDialog";
import { StatusDialog } from "./statusDialog";
import type { CardDialogProps } from "./useCardAsRead";

export interface CardTask {
  kind: "reply" | "status";
  /** As it was when its button was pressed. */
  card: AthleteCard;
}

/** A screen has one, however many cards it shows. */
export const CardDialog = ({ kind, ...dialog }: CardTask & CardDialogProps) =>
  kind === "reply" ? <ReplyDialog {...dialog} /> : <StatusDialog {...dialog} />;
