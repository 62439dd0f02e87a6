import { type Param, type Placeholder, sql } from 'drizzle-orm';

/** These select the statement instead of being its parameters. With a parameter as its limit, PostgreSQL may plan a query again at every execution. */
const STRUCTURAL_KEYS = ['role', 'limit'] as const;
const PLACEHOLDER_PREFIX = '$';

/** `Input` as a prepared query's builder receives it. Booleans, falsy values and `STRUCTURAL_KEYS` keep their values. */
export type Placeholders<Input> = {
  [Key in keyof Input]: Key extends (typeof STRUCTURAL_KEYS)[number] ? Input[Key] : ToPlaceholder<Input[Key]>;
};

type ToPlaceholder<Value> = Value extends string | number | Date | readonly unknown[]
  ? Placeholder
  : Value extends object
    ? Placeholders<Value>
    : Value;

/** The argument type of a function that builds SQL for both ordinary and prepared queries. */
export type Bindable<Value = string> = Value | ToPlaceholder<Value>;

/** A parameter whose value is `derive(value)`. For a placeholder, `derive` runs at each execution. */
export function deriveParameter<Value>(value: Value | Placeholder, derive: (value: Value) => unknown): Param {
  return sql.param(value as Value, { mapToDriverValue: derive });
}

function isParameter(key: string, value: unknown): boolean {
  if (!value || value === true || STRUCTURAL_KEYS.some((name) => name === key)) return false;
  return typeof value !== 'object' || Array.isArray(value) || value instanceof Date;
}

interface SplitInput {
  /** The input as JSON, with a placeholder's name in the position of each parameter. */
  shape: string;
  valuesByName: Record<string, unknown>;
}

export function splitInput(input: object): SplitInput {
  const valuesByName: SplitInput['valuesByName'] = {};
  let parameterCount = 0;
  // The replacer reads `this[key]`, because its second argument has a `Date` already converted to a string.
  const shape = JSON.stringify(input, function (this: Record<string, unknown>, key) {
    if (!isParameter(key, this[key])) return this[key];
    const name = PLACEHOLDER_PREFIX + parameterCount++;
    valuesByName[name] = this[key];
    return name;
  });
  return { shape, valuesByName };
}

export function createPlaceholders<Input>(shape: string): Placeholders<Input> {
  return JSON.parse(shape, (_, value: unknown) =>
    typeof value === 'string' && value.startsWith(PLACEHOLDER_PREFIX) ? sql.placeholder(value) : value,
  ) as Placeholders<Input>;
}
