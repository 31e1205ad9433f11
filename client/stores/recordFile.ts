import * as z from 'zod/mini';

/**
 * The stored format: a header line, then one JSON line `[field, value]` for each record. A file
 * that is cut off, or holds one bad record, therefore loses that record and no other.
 */
const FORMAT_VERSION = 1;

interface Field<Value> {
  schema: z.ZodMiniType;
  isList: boolean;
  initial: Value;
}

export type Layout<State> = { [Name in keyof State]: Field<State[Name]> };
export type StateOf<L> = { [Name in keyof L]: L[Name] extends Field<infer Value> ? Value : never };

export const many = <S extends z.ZodMiniType>(schema: S): Field<z.infer<S>[]> => ({
  schema,
  isList: true,
  initial: [],
});

export const one = <S extends z.ZodMiniType>(
  schema: S,
  initial: z.infer<S>,
): Field<z.infer<S>> => ({
  schema,
  isList: false,
  initial,
});

const fieldsOf = <State>(layout: Layout<State>) => Object.entries<Field<unknown>>(layout);

/** Records never change in place, so each is turned into text only once. */
const encoded = new WeakMap<object, string>();

function encodeValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  let text = encoded.get(value);
  if (text === undefined) encoded.set(value, (text = JSON.stringify(value)));
  return text;
}

export function encodeRecords<State>(layout: Layout<State>, state: State): string {
  let lines = '';
  let count = 0;
  for (const [name, { isList }] of fieldsOf(layout)) {
    const value = state[name as keyof State];
    const records = isList ? (value as unknown[]) : [value];
    for (const record of records) lines += `\n["${name}",${encodeValue(record)}]`;
    count += records.length;
  }
  return JSON.stringify({ format: FORMAT_VERSION, records: count }) + lines;
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT_VERSION), records: z.int() });

export function decodeRecords<State>(layout: Layout<State>, text: string | null) {
  const fields = new Map(fieldsOf(layout));
  const state: Record<string, unknown> = {};
  for (const [name, { isList, initial }] of fields) state[name] = isList ? [] : initial;
  if (text === null) return { state: state as State, isWhole: true };

  const [header, ...records] = text.trimEnd().split('\n').map(parseLine);
  let isWhole = headerSchema.safeParse(header).data?.records === records.length;
  for (const record of records) {
    const [name, value] = Array.isArray(record) ? (record as [string, unknown]) : [''];
    const field = fields.get(name);
    const parsed = field?.schema.safeParse(value);
    if (!parsed?.success) isWhole = false;
    else if (field?.isList) (state[name] as unknown[]).push(parsed.data);
    else state[name] = parsed.data;
  }
  return { state: state as State, isWhole };
}
