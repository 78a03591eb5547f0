const NIL = "00000000-0000-0000-0000-000000000000";

const AWKWARD_TEXT = [
  " ",
  "a\u0000b",
  "'; drop table users; --",
  "\\",
  "__proto__",
  NIL,
  "2027-02-30",
  "0000-01-01",
  "9999-12-31",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "x".repeat(2100),
];

/** JSON text, so that it can hold what JSON.stringify would not write. */
const JSON_VALUES = [
  ...AWKWARD_TEXT.map((text) => JSON.stringify(text)),
  ...['""', '"\\ud800"', '"\\udfff tail"', '"12"'],
  ...["-1", "0.5", "2147483648", "9007199254740991", "1e308", "1e999", "-1e999"],
  ...[
    "true",
    "[null]",
    '[["a"]]',
    '{"toString":1}',
    '{"__proto__":{"role":"admin"}}',
    '{"\\u0000":"a"}',
  ],
  ...["[]", "{}", "null"],
];

/** Already escaped, or deliberately not. */
export const URL_VALUES = [
  ...AWKWARD_TEXT.map(encodeURIComponent),
  ...["%", "%zz", "%C0%AF", "%ED%A0%80", "%0D%0A", "..%2F..%2Fpackage.json"],
  ...["-1", "0", "0.5", "2147483648", "9007199254740991", "1e999", "NaN"],
  // Cursors of the right shape, at and past the ends of their range.
  ...["0", "2147483648", "99999999999999", "999999999999999999999"].map((key) => `${key}_${NIL}`),
];

const JSON_TYPE = { "content-type": "application/json" };
const form = (boundary) => ({ "content-type": `multipart/form-data${boundary}` });

export const WHOLE_BODIES = [
  ...["{", "null", "[]", '"text"', "7", '{"a":1}}', "\u0000"].map((body) => [body, JSON_TYPE]),
  ["[".repeat(40_000) + "]".repeat(40_000), JSON_TYPE],
  [new Uint8Array([0xff, 0xfe, 0x7b, 0x7d]), JSON_TYPE],
  ["{}", { "content-type": "application/json; charset=klingon" }],
  ["{}", { "content-type": ";;;" }],
  ["{}", { ...JSON_TYPE, "content-encoding": "gzip" }],
  ["a=1&a=2", { "content-type": "application/x-www-form-urlencoded" }],
  ["--x\r\nnot a part", form("; boundary=x")],
  ["--x", form("")],
];

export const OVERSIZED_BODY = JSON.stringify({ reason: "x".repeat(101_000) });

const HOLE = "(junk)";

/** The value with each of its parts in turn, at any depth, replaced by a hole. */
function* withHoles(value) {
  if (typeof value !== "object" || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    for (const replaced of [HOLE, ...withHoles(part)]) {
      yield Object.assign(structuredClone(value), { [key]: replaced });
    }
  }
}

/** A sound body with one part spoilt, for every part that it has or that its schema names. */
export function spoiltBodies(body, fieldNames) {
  const absent = fieldNames.filter((name) => !(name in body));
  const templates = [...withHoles(body), ...absent.map((name) => ({ ...body, [name]: HOLE }))];
  return templates.flatMap((template) =>
    JSON_VALUES.map((junk) => JSON.stringify(template).replace(`"${HOLE}"`, () => junk)),
  );
}
