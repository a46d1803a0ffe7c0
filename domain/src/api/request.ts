import type * as z from "zod";
import { CALLS } from "./calls";

type Calls = typeof CALLS;
export type CallName = keyof Calls;
type Part = "params" | "query" | "body";

/** What a caller gives: exactly the parts that the call has. */
export type RequestOf<Name extends CallName> = {
  [Key in Part & keyof Calls[Name]]: z.input<Calls[Name][Key]>;
};

/** The arguments after a call's name: its request, or nothing for a call that has no parts. */
export type RequestArgs<Name extends CallName> = keyof RequestOf<Name> extends never
  ? []
  : [request: RequestOf<Name>];

/** The same parts as the server's handler gets them, checked and cleaned. */
export type CleanRequestOf<Name extends CallName> = {
  [Key in Part & keyof Calls[Name]]: z.output<Calls[Name][Key]>;
};

export type AnswerOf<Name extends CallName> = z.output<Calls[Name]["answer"]>;

/** The calls that answer in JSON, as opposed to a file or a stream. */
export type JsonCallName = {
  [Name in CallName]: Calls[Name]["answer"] extends string ? never : Name;
}[CallName];

/** The JSON calls that change nothing. */
export type ReadCallName = {
  [Name in JsonCallName]: Calls[Name]["method"] extends "GET" ? Name : never;
}[JsonCallName];

type Fields = Record<string, string | number | undefined>;

/** A call's path and query. Values are escaped, since some come from a browser's address bar. */
export const pathOf = <Name extends CallName>(name: Name, ...args: RequestArgs<Name>): string => {
  const { params = {}, query = {} } = (args[0] ?? {}) as { params?: Fields; query?: Fields };
  const path = CALLS[name].path.replace(/:(\w+)/g, (_, field: string) =>
    encodeURIComponent(params[field] ?? ""),
  );
  const pairs = Object.entries(query).flatMap(([field, value]) =>
    value === undefined ? [] : `${field}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
};
