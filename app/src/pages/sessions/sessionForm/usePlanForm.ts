import { sessionBody, type Session } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isFarDate } from "@athlete-monitor/domain/sessionTimes";
import { useMemo, useRef, useState } from "react";
import * as z from "zod";
import { optionalTime } from "../../../components/form/timeField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { typedMinutes } from "../../../components/rating/minutesField";
import { useToday } from "../../../state/team/useToday";
import { asTyped, changeBetween, planOf, type Plan, type TypedPlan } from "./plan";
import { useFollowedPlan } from "./useFollowedPlan";
import { useSaveSession } from "./useSaveSession";

const USUAL = { type: "training", startTime: null, plannedMinutes: 60 };

const factsSchema = sessionBody.extend({
  // A newer server's type stays as it is, since only what changes is sent.
  type: z.string(),
  startTime: optionalTime,
  plannedMinutes: typedMinutes,
});

interface PlanFormOptions {
  /** The session to correct, as it now stands. */
  session: Session | undefined;
  /** Who is ticked in a new session. */
  athleteId: string | undefined;
  candidateIds: string[];
}

/** The session form's values and its save. */
export const usePlanForm = ({ session, athleteId, candidateIds }: PlanFormOptions) => {
  const today = useToday();
  const saving = useSaveSession(session);
  const [blank] = useState({ ...USUAL, date: today, athleteIds: athleteId ? [athleteId] : [] });
  const stored = useMemo(() => asTyped(session ? planOf(session) : blank), [session, blank]);
  const [farDate, setFarDate] = useState<CalendarDate>();
  const confirmedDate = useRef<CalendarDate>(undefined);

  // A tick waits for someone who has only just joined, and lapses for someone who leaves.
  const listed = (ids: string[]) => ids.filter((id) => candidateIds.includes(id));
  const athleteIds = z.array(z.string()).transform(listed).pipe(sessionBody.shape.athleteIds);

  const form = useCheckedForm<TypedPlan, Plan>({
    schema: factsSchema.extend({ athleteIds }),
    defaultValues: stored,
    save: async (plan) => {
      const isAgreed = plan.date === stored.date || plan.date === confirmedDate.current;
      if (isFarDate(today, plan.date) && !isAgreed) setFarDate(plan.date);
      else await saving.mutateAsync(plan);
    },
  });
  useFollowedPlan(form, stored);

  const typed = form.watch();
  return {
    form,
    chosen: listed(typed.athleteIds),
    savedId: saving.data?.id,
    hasChanges: !saving.data && changeBetween(stored, typed) !== null,
    /** The save waits for a yes to this date. */
    farDate,
    rejectFarDate: () => setFarDate(undefined),
    confirmFarDate: () => {
      confirmedDate.current = farDate;
      setFarDate(undefined);
      form.submit();
    },
  };
};
