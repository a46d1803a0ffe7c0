import { ERROR_STATUS, type ErrorCode } from "@athlete-monitor/domain/api/errors";
import type { TFunction } from "i18next";
import type * as z from "zod";
import {
  DiskFailure,
  NewerFormat,
  NotUnderstood,
  Refusal,
  StorageBlocked,
  Unreachable,
  isTransient,
} from "./failures";

const isKnownCode = (code: string): code is ErrorCode => Object.hasOwn(ERROR_STATUS, code);

/** In the user's language. A code from a newer server falls back on that server's words. */
export const describeRefusal = (
  t: TFunction,
  { code, message }: { code: string; message: string },
) => (isKnownCode(code) ? t(`refusals.${code}`, { message }) : message);

export const describeError = (t: TFunction, error: unknown): string => {
  if (error instanceof Refusal && error.wait) {
    const { reason, minutes } = error.wait;
    const limit = reason === "links" || reason === "passwords" ? reason : "tries";
    return t(`waits.${limit}`, { minutes });
  }
  if (error instanceof Refusal) return describeRefusal(t, error);
  if (error instanceof Unreachable) return t("errors.unreachable");
  if (error instanceof NotUnderstood) return t("errors.notUnderstood");
  if (error instanceof StorageBlocked) return t("errors.storageBlocked");
  if (error instanceof DiskFailure) return t("errors.disk");
  if (error instanceof NewerFormat) return t("errors.newerFormat");
  return t("errors.unexpected", {
    message: error instanceof Error ? error.message : String(error),
  });
};

/** What a refusal that passes by itself says about the server. */
export const describeTrouble = (t: TFunction, { status }: Pick<Refusal, "status">): string =>
  t(status >= 500 ? "sync.serverFault" : "sync.serverBusy");

/** For a fetch, which the app tries again by itself, so that nobody is asked to. */
export const describeFetchError = (t: TFunction, error: unknown): string =>
  error instanceof Refusal && isTransient(error)
    ? `${describeTrouble(t, error)}. ${t("sync.keepsTrying")}`
    : describeError(t, error);

const describeIssue = (t: TFunction, issue: z.core.$ZodIssue, typed: unknown): string => {
  if (typed === undefined || (typeof typed === "string" && typed.trim() === "")) {
    return t("input.required");
  }
  switch (issue.code) {
    case "too_small":
      if (issue.origin === "array") return t("input.chooseOne");
      return t(issue.origin === "string" ? "input.tooShort" : "input.tooLow", {
        limit: issue.minimum,
      });
    case "too_big":
      return t(issue.origin === "string" ? "input.tooLong" : "input.tooHigh", {
        limit: issue.maximum,
      });
    case "invalid_type":
      return t(["int", "number"].includes(issue.expected) ? "input.wholeNumber" : "input.invalid");
    case "custom":
      if (issue.params?.problem === "email") return t("input.email");
      if (issue.params?.problem === "invisible") return t("input.invisible");
      if (issue.params?.problem === "linkOrCode") return t("input.linkOrCode");
      if (issue.params?.problem === "time") return t("input.time");
      if (issue.params?.problem === "address") return t("input.address");
      if (issue.params?.problem === "insecureAddress") return t("input.insecureAddress");
      if (issue.params?.problem === "endsEarly") return t("input.endsEarly");
      return t("input.invalid");
    default:
      return t("input.invalid");
  }
};

/** The first fault of each field, in the user's language. */
export const describeIssues = (
  t: TFunction,
  error: z.ZodError | undefined,
  typed: Record<string, unknown>,
): Record<string, string | undefined> => {
  const messages: Record<string, string> = {};
  for (const issue of error?.issues ?? []) {
    const field = String(issue.path[0]);
    messages[field] ??= describeIssue(t, issue, typed[field]);
  }
  return messages;
};
