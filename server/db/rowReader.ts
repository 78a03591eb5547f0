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

type Placed = Field & { index: number };
type Joins = Internals["joinsNotNullableMap"];

function decoderOf({ field }: Field) {
  const source = is(field, SQL.Aliased) ? field.sql : field;
  return is(source, Column)
    ? source
    : (source as SQL & { decoder: DriverValueDecoder<unknown, unknown> }).decoder;
}

// These write JavaScript, from nothing but the positions and names in our own selections.

const unlessNull = (index: number, code: string) => `values[${index}] === null ? null : ${code}`;

const valueCode = ({ index }: Placed) =>
  unlessNull(index, `decoders[${index}].mapFromDriverValue(values[${index}])`);

/** As in Drizzle, a group of columns from one outer-joined table is null when its first is. */
function groupCode(fields: Placed[], alwaysJoined: Joins) {
  const code = objectCode(fields, undefined);
  const columns = fields.flatMap(({ field, path, index }) =>
    is(field, Column) && path.length === 1 ? [{ table: getTableName(field.table), index }] : [],
  );
  const [first] = columns;
  if (!first || !alwaysJoined || alwaysJoined[first.table]) return code;
  if (columns.some(({ table }) => table !== first.table)) return code;
  return unlessNull(first.index, code);
}

function objectCode(fields: Placed[], alwaysJoined: Joins): string {
  const members = [...new Set(fields.map(({ path }) => path[0]))].map((name) => {
    const inner = fields
      .filter(({ path }) => path[0] === name)
      .map((one) => ({ ...one, path: one.path.slice(1) }));
    const code =
      inner[0]!.path.length === 0 ? valueCode(inner[0]!) : groupCode(inner, alwaysJoined);
    return `${JSON.stringify(name)}: ${code}`;
  });
  return `{ ${members.join(", ")} }`;
}

/**
 * Drizzle works out how to decode each value again for every row, which costs more than the query
 * on a page of bookings. This compiles one function for the statement, which gives the same rows.
 */
export function withRowReader<Statement>(statement: Statement): Statement {
  const internals = statement as Internals;
  const { fields, joinsNotNullableMap } = internals;
  if (fields) {
    const placed = fields.map((field, index) => ({ ...field, index }));
    const code = `return (rows) => rows.map((values) => (${objectCode(placed, joinsNotNullableMap)}))`;
    internals.customResultMapper = new Function("decoders", code)(fields.map(decoderOf));
  }
  return statement;
}
