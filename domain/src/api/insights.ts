import * as z from "zod";
import { LANGUAGES } from "../languages";
import { idField, openEnum } from "./fields";

export const INSIGHTS_PER_DAY = 20;

export const INSIGHT_SEVERITIES = ["info", "watch", "act"] as const;
export type InsightSeverity = (typeof INSIGHT_SEVERITIES)[number];
export const INSIGHT_STATUSES = ["pending", "ready", "failed"] as const;
export type InsightStatus = (typeof INSIGHT_STATUSES)[number];
export const INSIGHT_SOURCES = ["model", "rules"] as const;
export type InsightSource = (typeof INSIGHT_SOURCES)[number];

export const insightBody = z
  .object({
    athleteId: idField.optional(),
    team: z.literal(true).optional(),
    /** Limits a team summary to one group. */
    groupId: idField.optional(),
  })
  .refine(({ athleteId, team }) => (athleteId === undefined) !== (team === undefined), {
    path: ["athleteId"],
    message: "give either athleteId or team: true",
  })
  .refine(({ athleteId, groupId }) => !(athleteId && groupId), {
    path: ["groupId"],
    message: "goes only with team: true",
  });

const partsSchema = z.array(z.object({ text: z.string(), athleteId: z.string().nullable() }));

export const insightSchema = z.object({
  id: z.string(),
  /** Null for a team summary. */
  athleteId: z.string().nullable(),
  athleteName: z.string().nullable(),
  /** The group that a team summary covers, if it is not the whole team. */
  groupName: z.string().nullable().default(null),
  createdAt: z.string(),
  severity: openEnum(INSIGHT_SEVERITIES),
  /** Empty unless ready. Names stand where the model saw labels. */
  text: z.string(),
  /** The same text in pieces, of which each name is one and has its athlete's id. */
  parts: partsSchema,
  /** To go under a model's text: what the rules say of each athlete that it names, in such pieces. */
  figures: partsSchema.default([]),
  inputsFrom: z.string(),
  inputsTo: z.string(),
  status: openEnum(INSIGHT_STATUSES),
  source: openEnum(INSIGHT_SOURCES),
});
export type Insight = z.infer<typeof insightSchema>;

export const insightStartedAnswer = insightSchema.pick({ id: true, status: true });

/** The text is written in the language of whoever asks. */
export const newInsightQuery = z.object({ language: z.enum(LANGUAGES).default("en") });
export const insightsQuery = z.object({ athleteId: idField.optional() });
/** The newest 100. */
export const insightsAnswer = z.object({ insights: z.array(insightSchema) });
