import * as z from "zod";
import { TEXT_LIMITS, idField, nameField } from "./fields";

export const MOST_GROUPS = 50;
const MOST_ATHLETES_AT_ONCE = 1000;

export const groupBody = z.object({ name: nameField(TEXT_LIMITS.groupName) });

const someAthletes = z.array(idField).max(MOST_ATHLETES_AT_ONCE).optional();
/** Only what is to change, so that a colleague's changes to the rest stay. */
export const groupChangeBody = groupBody
  .partial()
  .extend({ addAthleteIds: someAthletes, removeAthleteIds: someAthletes });

export const namedGroupSchema = z.object({ id: z.string(), name: z.string() });
export type NamedGroup = z.infer<typeof namedGroupSchema>;

export const groupSchema = namedGroupSchema.extend({ athleteIds: z.array(z.string()) });
export type Group = z.infer<typeof groupSchema>;

/** By name. */
export const groupsAnswer = z.object({ groups: z.array(groupSchema) });

/** Narrows a call to the athletes of one group. */
export const groupQuery = z.object({ group: idField.optional() });
