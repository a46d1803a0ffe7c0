import { UPLOAD_LIMIT_MS } from "@athlete-monitor/domain/api/imports";
import type { CallName } from "@athlete-monitor/domain/api/request";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";

const TIMEOUT_MS = 10_000;
/** The server gets a minute to work through a file once it has arrived. */
const IMPORT_TIMEOUT_MS = UPLOAD_LIMIT_MS + MINUTE_MS;
const IMPORT_CALLS: CallName[] = ["inspectImport", "importHistory", "undoImport"];

export const timeoutOf = (name: CallName) =>
  IMPORT_CALLS.includes(name) ? IMPORT_TIMEOUT_MS : TIMEOUT_MS;

export const bodyOf = ([request]: readonly unknown[]) =>
  (request as { body?: { writeId?: string; dryRun?: boolean } } | undefined)?.body;

/** A trial asks what a file would give, and stores nothing. It is a POST only to carry the file. */
export const isTrial = (name: CallName, args: readonly unknown[]) =>
  name === "inspectImport" || bodyOf(args)?.dryRun === true;
