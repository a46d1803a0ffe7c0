import { dashboardAnswer } from "@athlete-monitor/domain/api/monitoring";
import * as z from "zod";
import type { Format } from "../format";

// The one format with the API's schema: it is a copy of an answer, and is dropped, not migrated.
const lastDashboardSchema = z
  .object({ updatedAt: z.number(), dashboard: dashboardAnswer })
  .nullable();

export const lastDashboardFormat: Format<z.infer<typeof lastDashboardSchema>> = {
  version: 2,
  migrations: {},
  schema: lastDashboardSchema,
  isRefetchable: true,
};
