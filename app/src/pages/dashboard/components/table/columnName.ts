import { isOneOf } from "@athlete-monitor/domain/api/fields";
import type { TFunction } from "i18next";
import { ANSWERS, type Column } from "../../order/sort";

export const columnName = (t: TFunction, column: Column | "mark"): string =>
  isOneOf(ANSWERS, column) ? t(`flags.answers.${column}`) : t(`dashboard.columns.${column}`);
