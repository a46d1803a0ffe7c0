import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { WELLNESS_ITEMS, type WellnessItem } from "@athlete-monitor/domain/wellness";
import { useAtomValue } from "jotai";
import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { protectFromEviction } from "../../../../device/disk";
import { blankDraft, readDraft, type Draft } from "../../../../state/draft";
import { inBackground } from "../../../../state/store";
import { useRecords } from "../../../../state/useRecords";
import { useSession, useTeam } from "../../../../state/useSession";

/** The form's state is the draft on the disk, so that it survives the app being killed. */
export const useCheckInForm = (today: CalendarDate) => {
  const { draft: stored, sync } = useSession();
  const team = useTeam();
  const { lastSleepHours } = useRecords();
  const kept = useAtomValue(stored.atom);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [pointer, setPointer] = useState<{ item: WellnessItem; count: number }>();
  const [failure, setFailure] = useState<unknown>();
  const isSaving = useRef(false);

  // From the store, not the render: two quick taps can come before one render.
  const latest = useCallback(() => {
    const draft = stored.get();
    return draft?.date === today ? draft : blankDraft(today);
  }, [stored, today]);

  const change = (fields: Partial<Draft>) => stored.set({ ...latest(), ...fields });

  const setScore = useCallback(
    (item: WellnessItem, score: number) => {
      const draft = latest();
      if (draft.scores[item] !== score)
        stored.set({ ...draft, scores: { ...draft.scores, [item]: score } });
    },
    [latest, stored],
  );

  const submit = async () => {
    if (isSaving.current) return;
    const draft = latest();
    const answers = readDraft(draft, lastSleepHours).data;
    if (!answers) {
      const item = WELLNESS_ITEMS.find((name) => draft.scores[name] === undefined);
      setHasTriedSubmit(true);
      if (item) Keyboard.dismiss();
      setPointer((last) => item && { item, count: (last?.count ?? 0) + 1 });
      return;
    }
    isSaving.current = true;
    try {
      await sync.saveCheckIn(team, answers);
      stored.set(null);
      inBackground(protectFromEviction());
    } catch (error) {
      setFailure(error);
      isSaving.current = false;
    }
  };

  return {
    draft: latest(),
    leftOver: kept?.date === today ? null : kept,
    lastSleepHours,
    hasTriedSubmit,
    pointer,
    failure,
    change,
    setScore,
    submit: () => void submit(),
    cancel: () => stored.set(null),
  };
};
