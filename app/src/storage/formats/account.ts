import type { Me } from "@athlete-monitor/domain/api/accounts";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { USUAL_WEEK } from "@athlete-monitor/domain/teamWeek";
import * as z from "zod";
import type { FieldsOf, Format } from "../format";

const week = { reminderTime: z.string(), cutOffTime: z.string(), daysOff: z.array(z.number()) };

const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  sport: z.string(),
  timezone: z.string(),
  ...week,
  weeks: z.array(z.object({ from: z.string(), ...week })),
  breaks: z.array(z.object({ from: z.string(), to: z.string() })),
  contact: z.string().nullable(),
} satisfies FieldsOf<Team>);

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
} satisfies FieldsOf<Me["user"]>);

const meSchema = z.object({
  user: userSchema,
  team: teamSchema.nullable(),
  role: z.enum(["owner", "staff", "athlete"]).nullable(),
  canResetPassword: z.boolean(),
  dataDeletedAt: z.string().nullable(),
  teamErasedAt: z.string().nullable(),
  staffNames: z.array(z.string()),
} satisfies FieldsOf<Me>);

const accountSchema = z.object({
  serverUrl: z.string(),
  me: meSchema,
  /** The team that the user was in until they found themselves with none. */
  formerTeam: z.object({ name: z.string(), wasOwner: z.boolean() }).optional(),
});
export type Account = z.infer<typeof accountSchema>;

const teamFromVersion1 = z
  .looseObject({})
  .transform((team) => ({ ...team, ...USUAL_WEEK, weeks: [], breaks: [], contact: null }));

const meFromVersion1 = z
  .looseObject({ team: teamFromVersion1.nullable() })
  .transform((me) => ({ ...me, dataDeletedAt: null, teamErasedAt: null }));

const meFromVersion2 = z.looseObject({}).transform((me) => ({ ...me, staffNames: [] }));

export const accountFormat: Format<Account | null> = {
  version: 3,
  migrations: {
    1: z.looseObject({ me: meFromVersion1 }).nullable(),
    2: z.looseObject({ me: meFromVersion2 }).nullable(),
  },
  schema: accountSchema.nullable(),
  isRefetchable: false,
};
