import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { WELLNESS_ITEMS, type WellnessItem } from "@athlete-monitor/domain/wellness";
import { useAtomValue } from "jotai";
import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { protectFromEviction } from "../../../../device/disk";
import { draftFor, hasUnsentAnswers, readDraft, type Draft } from "../../../../state/draft";
import { inBackground } from "../../../../state/store";
import { useRecords } from "../../../../state/useRecords";
import { useSession, useTeam } from "../../../../state/useSession";

/** The form's state is the draft on the disk, so that it survives the app being killed. */
export const useCheckInForm = (today: CalendarDate) => {
  const { draft: stored, sync } = useSession();
  const team = useTeam();
  const { entries, lastSleepHours } = useRecords();
  const draft = draftFor(today, useAtomValue(stored.atom));
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [pointer, setPointer] = useState<{ item: WellnessItem; count: number }>();
  const [failure, setFailure] = useState<unknown>();
  const isSaving = useRef(false);

  // From the store, not the render: two quick taps can come before one render.
  const latest = useCallback(() => draftFor(today, stored.get()), [stored, today]);

  const change = (fields: Partial<Draft>) => stored.set({ ...latest(), ...fields });

  const setScore = useCallback(
    (item: WellnessItem, score: number) => {
      const { scores, ...rest } = latest();
      if (scores[item] !== score) stored.set({ ...rest, scores: { ...scores, [item]: score } });
    },
    [latest, stored],
  );

  const submit = async () => {
    if (isSaving.current) return;
    const answers = readDraft(latest(), lastSleepHours).data;
    if (!answers) {
      const item = WELLNESS_ITEMS.find((name) => latest().scores[name] === undefined);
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
    draft,
    leftOver: draft.leftOver && hasUnsentAnswers(draft.leftOver, entries) ? draft.leftOver : null,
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
