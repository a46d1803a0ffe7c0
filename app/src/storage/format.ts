import * as z from "zod";

/**
 * How one key is stored. Any change of shape, an optional field too, needs a higher `version`, a
 * step in `migrations`, and a fixture in e2e/releases/ once it is released.
 */
export interface Format<Value> {
  version: number;
  /** The step under 1 turns version 1 into version 2. Each is a schema with a transform. */
  migrations: Record<number, z.ZodType>;
  schema: z.ZodType<Value>;
  /** Picks what is still good out of a value that `schema` refuses. */
  salvage?: z.ZodType<Value>;
  /** The server can give it again, so a value that cannot be read is dropped in silence. */
  isRefetchable: boolean;
}

/**
 * A stored shape never borrows the API's schema, whose limits may change. `satisfies FieldsOf<…>`
 * stops the build when the API gains a field that the stored copy would strip.
 */
export type FieldsOf<Value> = { [Field in keyof Required<Value>]: z.ZodType<Value[Field]> };

type Reading<Value> =
  | { kind: "whole"; value: Value }
  | { kind: "damaged"; salvaged: Value | undefined }
  | { kind: "newer" };

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Brings a stored `{version, data}` up to the format's own version, and checks it. */
export const readFormat = <Value>(format: Format<Value>, stored: unknown): Reading<Value> => {
  const envelope = envelopeSchema.safeParse(stored).data;
  if (!envelope) return { kind: "damaged", salvaged: undefined };
  if (envelope.version > format.version) return { kind: "newer" };

  let { data } = envelope;
  for (let version = envelope.version; version < format.version; version += 1) {
    const step = format.migrations[version]?.safeParse(data);
    if (!step?.success) return { kind: "damaged", salvaged: undefined };
    data = step.data;
  }
  const parsed = format.schema.safeParse(data);
  return parsed.success
    ? { kind: "whole", value: parsed.data }
    : { kind: "damaged", salvaged: format.salvage?.safeParse(data).data };
};
