import { ownSessionFields, type OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { describeIssues } from "../../helpers/describeError";
import { useFollowedFields } from "./useFollowedFields";
import { typedMinutes } from "../rating/minutesField";

const typedSchema = ownSessionFields.extend({ minutes: typedMinutes });

export type OwnSessionValues = z.infer<typeof ownSessionFields>;
type Start = Pick<OwnSession, "date" | "type" | "minutes"> & { rpe: number | null };

export const useOwnSessionForm = ({ date, type, rpe, minutes }: Start) => {
  const { t } = useTranslation();
  const fields = useFollowedFields({ date, type, rpe, minutes: String(minutes) });
  const [hasTried, setHasTried] = useState(false);
  const { data: checked, error } = typedSchema.safeParse(fields.values);
  return {
    ...fields,
    checked,
    errors: hasTried ? describeIssues(t, error, fields.values) : {},
    /** Gives the values if they can be saved, and otherwise shows what is wrong with them. */
    check: () => {
      setHasTried(true);
      return checked;
    },
  };
};

export type OwnSessionForm = ReturnType<typeof useOwnSessionForm>;
