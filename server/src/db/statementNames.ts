import { hash } from "node:crypto";

const names = new Map<string, string>();

/** Lets PostgreSQL keep the statement's plan, which each connection then does for good. */
export const nameStatement = (text: string): string => {
  names.set(text, hash("sha1", text));
  return text;
};

export const statementName = (text: string): string | undefined => names.get(text);
