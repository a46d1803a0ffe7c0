import { WELLNESS_ITEMS, type WellnessItem } from "@athlete-monitor/domain/wellness";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { readDraft } from "../../../../state/draft";
import { useRecords } from "../../../../state/useRecords";
import { useSignedIn, useTeam } from "../../../../state/useSignedIn";
import { useDraftEditor } from "../../useDraft";

/** Saves the draft as today's check-in, or points to what stops it. */
export const useSubmit = () => {
  const { sync } = useSignedIn();
  const team = useTeam();
  const { lastSleepHours } = useRecords();
  const draft = useDraftEditor();
  const [refused, setRefused] = useState<{ tries: number; gap?: WellnessItem }>({ tries: 0 });
  const [failure, setFailure] = useState<unknown>();
  const isSaving = useRef(false);

  const submit = async () => {
    if (isSaving.current) return;
    const answers = readDraft(draft.latest(), lastSleepHours).data;
    if (!answers) {
      const gap = WELLNESS_ITEMS.find((item) => draft.latest().scores[item] === undefined);
      if (gap) Keyboard.dismiss();
      setRefused(({ tries }) => ({ tries: tries + 1, gap }));
      return;
    }
    isSaving.current = true;
    try {
      await sync.saveCheckIn(team, answers);
      draft.clear();
    } catch (error) {
      setFailure(error);
      isSaving.current = false;
    }
  };

  return { ...refused, failure, submit: () => void submit() };
};
