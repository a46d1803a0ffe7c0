import { CAN_TRAIN, asksCanTrain, type Concerns } from "@athlete-monitor/domain/concerns";
import { PAIN_AREAS } from "@athlete-monitor/domain/pain";
import { OWN_WORDS, PAIN_CHANGES, worstChanges } from "@athlete-monitor/domain/painChanges";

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
  const answered = [...said.painAreas, OWN_WORDS].map((part, index) => [
    part,
    PAIN_CHANGES[(order + index) % PAIN_CHANGES.length],
  ]);
  const changes = adds.includes("change") ? Object.fromEntries(answered) : before.painChanges;
  return {
    ...said,
    painChanges: worstChanges(said, [changes]),
    canTrain: asksCanTrain(said) ? CAN_TRAIN[order % CAN_TRAIN.length]! : null,
  };
};

/** Each thing that is said. A text counts as one, since the newest text stands for the older. */
export const thingsIn = ({
  painAreas,
  painWords,
  painChanges = {},
  ill,
  wantsToTalk,
  comment,
}: Concerns) =>
  [
    ...painAreas,
    // A worse answer says all that a better one does, since the worst of two saves counts.
    ...Object.entries(painChanges).flatMap(([part, change]) =>
      PAIN_CHANGES.slice(0, PAIN_CHANGES.indexOf(change) + 1).map(
        (least) => `${part} is ${least} at best`,
      ),
    ),
    painWords && "words",
    ill && "ill",
    wantsToTalk && "talk",
    comment && "comment",
  ].filter((thing) => typeof thing === "string");
