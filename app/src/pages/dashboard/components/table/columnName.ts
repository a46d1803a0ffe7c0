import { isOneOf } from "@athlete-monitor/domain/api/fields";
import type { TFunction } from "i18next";
import { ANSWERS } from "../../order/sort";
import type { AnyColumn } from "./useTableLayout";

export const columnName = (t: TFunction, column: AnyColumn): string =>
  isOneOf(ANSWERS, column) ? t(`flags.answers.${column}`) : t(`dashboard.columns.${column}`);
