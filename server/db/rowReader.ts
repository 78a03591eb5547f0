import { Column, type DriverValueDecoder, getTableName, is, SQL } from "drizzle-orm";

type Row = Record<string, unknown>;

interface Field {
  path: string[];
  field: Column | SQL | SQL.Aliased;
}

/** The parts of Drizzle's prepared statement that its types keep private. */
interface Internals {
  fields?: Field[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => Row[];
}

type Reader = (values: unknown[]) => unknown;
type Placed = Field & { index: number };

function valueReader({ field, index }: Placed): Reader {
  const source = is(field, SQL.Aliased) ? field.sql : field;
  const decoder = is(source, Column)
    ? source
    : (source as SQL & { decoder: DriverValueDecoder<unknown, unknown> }).decoder;
  return (values) => (values[index] === null ? null : decoder.mapFromDriverValue(values[index]));
}

/** As in Drizzle, a group of columns from one outer-joined table is null when its first is. */
function groupReader(fields: Placed[], alwaysJoined: Internals["joinsNotNullableMap"]): Reader {
  const read = objectReader(fields, undefined);
  const columns = fields.flatMap(({ field, path, index }) =>
    is(field, Column) && path.length === 1 ? [{ table: getTableName(field.table), index }] : [],
  );
  const [first] = columns;
  if (!first || !alwaysJoined || alwaysJoined[first.table]) return read;
  if (columns.some(({ table }) => table !== first.table)) return read;
  return (values) => (values[first.index] === null ? null : read(values));
}

function objectReader(fields: Placed[], alwaysJoined: Internals["joinsNotNullableMap"]) {
  const names = [...new Set(fields.map(({ path }) => path[0]!))];
  const readers = names.map((name) => {
    const inner = fields
      .filter(({ path }) => path[0] === name)
      .map((one) => ({ ...one, path: one.path.slice(1) }));
    return inner[0]!.path.length === 0 ? valueReader(inner[0]!) : groupReader(inner, alwaysJoined);
  });
  // Filling in a copy keeps a wide row in V8's fast form, which adding keys one by one would lose.
  const blank: Row = Object.fromEntries(names.map((name) => [name, null]));
  return (values: unknown[]) => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) row[names[at]!] = readers[at]!(values);
    return row;
  };
}

/**
 * Drizzle works out how to decode each value again for every row, which costs more than the query
 * on a page of bookings. This works it out once for the statement, and gives the same rows.
 */
export function withRowReader<Statement>(statement: Statement): Statement {
  const internals = statement as Internals;
  if (internals.fields) {
    const placed = internals.fields.map((field, index) => ({ ...field, index }));
    const read = objectReader(placed, internals.joinsNotNullableMap);
    internals.customResultMapper = (rows) => rows.map(read);
  }
  return statement;
}
