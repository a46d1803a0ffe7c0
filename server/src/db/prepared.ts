import type { Compilable, CompiledQuery, DialectAdapter } from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./tables";

/** Bounds what one query keeps of its forms for lists of different lengths. */
const CACHED_PARAMETERS = 10_000;

/** Stands for a value while a query is built. */
class Slot {
  constructor(readonly index: number) {}

  [Symbol.toPrimitive](): never {
    throw new Error("A prepared query may only pass its values on. Work them out before the call");
  }
}

const isNested = (given: unknown): given is Record<string, unknown> =>
  typeof given === "object" && given !== null;

/** Adds each value within `given` to `values`, and returns the keys that they were under. */
const shapeOf = (given: unknown, values: unknown[]): string => {
  if (!isNested(given)) {
    values.push(given);
    return ",";
  }
  let shape = "";
  for (const key of Object.keys(given)) shape += key + shapeOf(given[key], values);
  return `(${shape})`;
};

const withSlots = (given: unknown, next: () => Slot): unknown => {
  if (Array.isArray(given)) return given.map((item) => withSlots(item, next));
  if (!isNested(given)) return next();
  return Object.fromEntries(Object.keys(given).map((key) => [key, withSlots(given[key], next)]));
};

/**
 * For the busiest queries, which take longer to build than to run. `build` is called once for each
 * shape of its input, with stand-ins for the values, so it must not look at them. Gives the rows.
 */
export const prepared = <Input, Row>(build: (db: Db, input: Input) => Compilable<Row>) => {
  const byDatabase = new WeakMap<DialectAdapter, LRUCache<string, CompiledQuery<Row>>>();

  const compile = (db: Db, input: Input, shape: string) => {
    const { adapter } = db.getExecutor();
    const forms = byDatabase.get(adapter) ?? new LRUCache({ maxSize: CACHED_PARAMETERS });
    let form = forms.get(shape);
    if (!form) {
      let index = 0;
      form = build(db, withSlots(input, () => new Slot(index++)) as Input).compile();
      byDatabase.set(adapter, forms.set(shape, form, { size: form.parameters.length + 1 }));
    }
    return form;
  };

  return async (db: Db, input: Input): Promise<Row[]> => {
    const values: unknown[] = [];
    const form = compile(db, input, shapeOf(input, values));
    const parameters = form.parameters.map((one) =>
      one instanceof Slot ? values[one.index] : one,
    );
    return (await db.executeQuery<Row>({ ...form, parameters })).rows;
  };
};
