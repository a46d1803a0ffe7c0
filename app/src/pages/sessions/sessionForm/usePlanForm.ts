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

const factsSchema = sessionBody.extend({
  // A newer server's type stays as it is, since only what changes is sent.
  type: z.string(),
  startTime: optionalTime,
  plannedMinutes: typedMinutes,
});

export type MoveKind = "correction" | "postponement";

export interface MoveQuestion {
  date: CalendarDate;
  /** Those whose answers a postponement clears. */
  answered: Session["loads"];
  /** The server knew of more answers than the last question named. */
  isAskedAgain?: boolean;
}

const questionOf = ({ loads }: Session, { date, athleteIds }: Plan): MoveQuestion => ({
  date,
  answered: loads.filter(
    (load) => load.status !== "pending" && athleteIds.includes(load.athleteId),
  ),
});

interface PlanFormOptions {
  /** The session to correct, as it now stands. */
  session: Session | undefined;
  /** What a new session starts from. */
  newPlan: Plan;
  candidateIds: string[];
}

/** The session form's values and its save. */
export const usePlanForm = ({ session, newPlan, candidateIds }: PlanFormOptions) => {
  const today = useToday();
  const saving = useSaveSession(session);
  const [blank] = useState(newPlan);
  const stored = useMemo(() => asTyped(session ? planOf(session) : blank), [session, blank]);
  const [farDate, setFarDate] = useState<CalendarDate>();
  const confirmedDate = useRef<CalendarDate>(undefined);
  const [moveQuestion, setMoveQuestion] = useState<MoveQuestion>();
  const moveAnswer = useRef<MoveQuestion & { kind: MoveKind }>(undefined);

  const save = async (plan: Plan) => {
    const answer = moveAnswer.current;
    moveAnswer.current = undefined;
    const isAgreed = plan.date === stored.date || plan.date === confirmedDate.current;
    if (isFarDate(today, plan.date) && !isAgreed) return setFarDate(plan.date);

    let clearsAnswersOf: string[] | undefined;
    if (session && plan.date > session.date) {
      const question = questionOf(session, plan);
      // Up to today a later date can mean either, and even with no answer here one may be on its way.
      const mustAsk = plan.date <= today || question.answered.length > 0;
      if (mustAsk && !answer) return setMoveQuestion(question);
      if (answer?.kind !== "correction") {
        clearsAnswersOf = answer?.answered.map(({ athleteId }) => athleteId) ?? [];
      }
    }
    const { newer } = await saving.mutateAsync({ plan, clearsAnswersOf });
    if (newer) setMoveQuestion({ ...questionOf(newer, plan), isAskedAgain: true });
  };

  // A tick waits for someone who has only just joined, and lapses for someone who leaves.
  const listed = (ids: string[]) => ids.filter((id) => candidateIds.includes(id));
  const athleteIds = z.array(z.string()).transform(listed).pipe(sessionBody.shape.athleteIds);

  const form = useCheckedForm<TypedPlan, Plan>({
    schema: factsSchema.extend({ athleteIds }),
    defaultValues: stored,
    save,
  });
  useFollowedPlan(form, stored);

  const savedId = saving.data?.savedId;
  const typed = form.watch();
  return {
    form,
    chosen: listed(typed.athleteIds),
    savedId,
    hasChanges: !savedId && changeBetween(stored, typed) !== null,
    /** The save waits for a yes to this date. */
    farDate,
    rejectFarDate: () => setFarDate(undefined),
    confirmFarDate: () => {
      confirmedDate.current = farDate;
      setFarDate(undefined);
      form.submit();
    },
    /** The save waits to be told what a later date means. */
    moveQuestion,
    rejectMove: () => setMoveQuestion(undefined),
    answerMove: (kind: MoveKind) => {
      moveAnswer.current = moveQuestion && { ...moveQuestion, kind };
      setMoveQuestion(undefined);
      form.submit();
    },
  };
};
