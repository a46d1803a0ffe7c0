import { CAN_TRAIN, asksCanTrain, type Concerns } from "@athlete-monitor/domain/concerns";
import { PAIN_AREAS } from "@athlete-monitor/domain/pain";

export interface Save {
  /** A check-in's date, or a rating's load. */
  row: string;
  /** Unique, and rising in the order that the athlete really saved. */
  order: number;
  writeId: string;
  phone: number;
  at: number;
  /** The concerns that a check-in's form showed, and those that it was saved with. */
  shown?: Concerns;
  said?: Concerns;
  /** When the athlete first asked for it to be deleted. */
  deletedAt?: string;
  /** Deleted, but a restore that forgot the request held it, or its phone never heard of that. */
  mayReturn?: boolean;
  /** A restore took it, and the 28 days for which its phone had to hold it ran out. */
  mayBeLost?: boolean;
}

/** Hours have two decimals, so they can carry which save gave an entry its scores. */
export const hoursFor = (order: number) => order / 100;
export const orderIn = ({ sleepHours }: { sleepHours: number }) => Math.round(sleepHours * 100);

export const withAdded = (before: Concerns, adds: string[], order: number): Concerns => {
  const area = PAIN_AREAS[order % PAIN_AREAS.length]!;
  const said = {
    painAreas: [...new Set([...before.painAreas, ...(adds.includes("area") ? [area] : [])])],
    painWords: adds.includes("words") ? `Words ${order}` : before.painWords,
    ill: before.ill || adds.includes("ill"),
    wantsToTalk: before.wantsToTalk || adds.includes("talk"),
    comment: adds.includes("comment") ? `Comment ${order}` : before.comment,
  };
  return { ...said, canTrain: asksCanTrain(said) ? CAN_TRAIN[order % CAN_TRAIN.length]! : null };
};

/** Each thing that is said. A text counts as one, since the newest text stands for the older. */
export const thingsIn = ({ painAreas, painWords, ill, wantsToTalk, comment }: Concerns) =>
  [
    ...painAreas,
    painWords && "words",
    ill && "ill",
    wantsToTalk && "talk",
    comment && "comment",
  ].filter((thing) => typeof thing === "string");
