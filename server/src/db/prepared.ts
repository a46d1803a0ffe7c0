import {
  OperationNodeTransformer,
  ValueNode,
  type BinaryOperationNode,
  type Compilable,
  type CompiledQuery,
  type DialectAdapter,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./tables";

/** Bounds what one query keeps of its forms for lists of different lengths. */
const CACHED_PARAMETERS = 10_000;
/** Enough for every kind or status that a field can hold. Ids and dates soon use it up. */
const CHECKED_VALUES = 32;

type Value = string | number | null;

/** `Given`, if nothing within it is a boolean, optional or undefined. */
type OnlyValues<Given> = Given extends Value
  ? Given
  : Given extends object
    ? { [Key in keyof Given]-?: OnlyValues<Given[Key]> }
    : never;

/** The compiler tries a call with `unknown` before it infers the input, so that has to pass. */
type CheckedInput<Input> = unknown extends Input
  ? unknown
  : [Input] extends [OnlyValues<Input>]
    ? unknown
    : "A prepared query takes only text, numbers and null";

/** Stands for a value while a query is built. */
class Slot {
  constructor(readonly index: number) {}

  [Symbol.toPrimitive](): never {
    throw misuse("may only pass its values on. Work them out before the call");
  }
}

/** A query for one shape of input, and for each slot the values of its field that it is right for. */
interface Form<Row> {
  query: CompiledQuery<Row>;
  checked: Set<Value>[];
}

const misuse = (rule: string) => new Error(`A prepared query ${rule}`);

const isNested = (given: unknown): given is Record<string, unknown> =>
  typeof given === "object" && given !== null;

/** Adds each value within `given` to `values`, and returns the keys that they were under. */
const shapeOf = (given: unknown, values: Value[]): string => {
  if (typeof given === "string" || typeof given === "number" || given === null) {
    values.push(given);
    return ",";
  }
  if (!isNested(given)) throw misuse(`takes only text, numbers and null, not ${typeof given}`);
  let shape = "";
  for (const key of Object.keys(given)) shape += key + shapeOf(given[key], values);
  // `in ()` fails only on PostgreSQL, and a filter with no fields matches every row.
  if (!shape) throw misuse("takes no empty list or object");
  return `(${shape})`;
};

const withSlots = (given: unknown, field: string, slotFor: (field: string) => Slot): unknown => {
  if (Array.isArray(given)) return given.map((item) => withSlots(item, field, slotFor));
  if (!isNested(given)) return slotFor(field);
  return Object.fromEntries(
    Object.keys(given).map((key) => [key, withSlots(given[key], `${field}.${key}`, slotFor)]),
  );
};

const buildForm = <Input, Row>(build: (input: Input) => Compilable<Row>, input: Input) => {
  const byField = new Map<string, Set<Value>>();
  const checked: Set<Value>[] = [];
  const standIns = withSlots(input, "", (field) => {
    const values = byField.get(field) ?? new Set();
    byField.set(field, values);
    return new Slot(checked.push(values) - 1);
  });
  const query = build(standIns as Input).compile();
  return { query, checked };
};

/** A stand-in is truthy and never null, so null, 0 and "" are checked however late they come. */
const needsCheck = (value: Value, checked?: Set<Value>) =>
  !checked || ((!value || checked.size < CHECKED_VALUES) && !checked.has(value));

class NullComparisonCheck extends OperationNodeTransformer {
  protected override transformBinaryOperation(node: BinaryOperationNode) {
    const operand = node.rightOperand;
    if (ValueNode.is(operand) && operand.value === null && !operand.immediate) {
      throw misuse("can store null, but a comparison with it matches no row");
    }
    return super.transformBinaryOperation(node);
  }
}

const assertSame = (filled: CompiledQuery, real: CompiledQuery) => {
  new NullComparisonCheck().transformNode(real.query);
  const isSame =
    filled.sql === real.sql &&
    filled.parameters.every((value, index) => Object.is(value, real.parameters[index]));
  if (!isSame) throw misuse(`must not depend on its values, as this one does: ${real.sql}`);
};

/**
 * For the busiest queries, which take longer to build than to run. Gives the rows.
 *
 * `build` gets stand-ins for the values, once for each shape of its input, so it must not look at
 * them. To catch one that does, the query is also built from the real values while a field still
 * brings new ones, and the call fails if the two differ. For a choice, prepare two queries.
 */
export const prepared = <Input, Row>(
  build: ((db: Db, input: Input) => Compilable<Row>) & CheckedInput<Input>,
) => {
  const byDatabase = new WeakMap<DialectAdapter, LRUCache<string, Form<Row>>>();

  const formFor = (db: Db, input: Input, shape: string) => {
    const { adapter } = db.getExecutor();
    const forms = byDatabase.get(adapter) ?? new LRUCache({ maxSize: CACHED_PARAMETERS });
    let form = forms.get(shape);
    if (!form) {
      form = buildForm((standIns) => build(db, standIns), input);
      byDatabase.set(adapter, forms.set(shape, form, { size: form.query.parameters.length + 1 }));
    }
    return form;
  };

  return async (db: Db, input: Input): Promise<Row[]> => {
    const values: Value[] = [];
    const { query, checked } = formFor(db, input, shapeOf(input, values));
    const parameters = query.parameters.map((one) =>
      one instanceof Slot ? values[one.index] : one,
    );
    const filled = { ...query, parameters };
    if (values.some((value, index) => needsCheck(value, checked[index]))) {
      assertSame(filled, build(db, input).compile());
      values.forEach((value, index) => {
        if (needsCheck(value, checked[index])) checked[index]?.add(value);
      });
    }
    return (await db.executeQuery<Row>(filled)).rows;
  };
};
