import type { PitchSide } from "@athlete-monitor/domain/api/sessions";
import * as z from "zod";
import type { FieldsOf, Format } from "../format";
import { statusSchema } from "./records";
import { sessionSchema } from "./sessions";

const pitchSideSchema = z.object({
  from: z.string(),
  to: z.string(),
  athletes: z.array(
    z.object({ athleteId: z.string(), displayName: z.string(), statuses: z.array(statusSchema) }),
  ),
  groups: z.array(z.object({ id: z.string(), name: z.string(), athleteIds: z.array(z.string()) })),
  sessions: z.array(sessionSchema),
} satisfies FieldsOf<PitchSide>);

/** A staff device's copy of the team. It is large, so only a download writes it. */
export const pitchSideFormat: Format<PitchSide | null> = {
  version: 1,
  migrations: {},
  schema: pitchSideSchema.nullable(),
  isRefetchable: true,
};
