import type { ExportQuery } from "@athlete-monitor/domain/api/privacy";
import { days } from "./days";
import { notes } from "./notes";
import { sessions } from "./sessions";
import type { Sheet } from "./sheet";

export const SHEETS: Record<ExportQuery["kind"], Sheet> = { days, sessions, notes };
