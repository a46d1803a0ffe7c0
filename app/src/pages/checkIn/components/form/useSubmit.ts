import type { Pain } from "@athlete-monitor/domain/pain";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useSignedIn, useTeam } from "../../../../state/account/useSignedIn";
import { NOTHING_SHOWN } from "../../../../sync/shownVersions";
import { readDraft, type QuestionName } from "../../readDraft";
import { useDraftEditor } from "../../useDraft";
import { useReplies } from "../../useReplies";

/** How often Submit was refused, and for which question the last time. */
export interface Refusals {
  tries: number;
  blocker?: QuestionName;
}

/** A new number each time that Submit points to this question. */
export const cueFor = ({ tries, blocker }: Refusals, question: QuestionName) =>
  blocker === question ? tries : undefined;

/** Saves the draft as today's check-in, or points to what stops it. */
export const useSubmit = (earlierPain: Pain | undefined) => {
  const { sync } = useSignedIn();
  const team = useTeam();
  const draft = useDraftEditor();
  const { unread, markRead } = useReplies();
  const [refusals, setRefusals] = useState<Refusals>({ tries: 0 });
  const [failure, setFailure] = useState<unknown>();
  const isSaving = useRef(false);

  const submit = async () => {
    if (isSaving.current) return;
    const { openedOn } = draft.latest();
    const { answers, blocker } = readDraft(draft.latest(), earlierPain);
    if (!answers) {
      if (blocker !== "comment" && blocker !== "painWords") Keyboard.dismiss();
      setRefusals(({ tries }) => ({ tries: tries + 1, blocker }));
      return;
    }
    isSaving.current = true;
    try {
      await sync.saveCheckIn(
        team,
        answers,
        typeof openedOn === "string" ? NOTHING_SHOWN : openedOn.shown,
      );
      draft.clear();
      // They were at the top of the form, and the result shows them whole for the rest of the day.
      markRead(unread);
    } catch (error) {
      setFailure(error);
      isSaving.current = false;
    }
  };

  return { refusals, failure, submit: () => void submit() };
};
