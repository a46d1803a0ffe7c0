import type { Me } from "@athlete-monitor/domain/api/accounts";
import type { Team } from "@athlete-monitor/domain/api/teams";
import * as z from "zod";
import type { FieldsOf, Format } from "../format";

const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  sport: z.string(),
  timezone: z.string(),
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
} satisfies FieldsOf<Me>);

const accountSchema = z.object({ serverUrl: z.string(), me: meSchema }).nullable();

export const accountFormat: Format<z.infer<typeof accountSchema>> = {
  version: 2,
  migrations: {
    1: z
      .looseObject({ me: z.looseObject({}).transform((me) => ({ ...me, dataDeletedAt: null })) })
      .nullable(),
  },
  schema: accountSchema,
  isRefetchable: false,
};
