import { procedures } from "@local-job-map/core/contract";
import { toJsonSchema } from "@valibot/to-json-schema";
import fc from "fast-check";
import { expect, test } from "vitest";
import { everyCall, rawCall } from "./testing/every-call";
import { ownServer } from "./testing/use-server";

const REQUESTS = 10_000;
/** With no input to get wrong, these would only end the session that the rest use. */
const ENDS_THE_SESSION = ["auth.signOut", "account.delete"];

const NASTY = [
  ...[null, true, 0, -0.5, -1, 90, -180, 1e308, -1e308, 2 ** 31, 2 ** 53, 5e-324, [], [[]], [null], {}, { length: 1 }],
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "'; drop table users; --",
    "%_\\",
    "<script>",
    "__proto__",
    "constructor",
    "NaN",
    "x".repeat(20_000),
  ],
  ...[
    "0000-00-00",
    "0000-01-01",
    "9999-12-31",
    "2027-02-30",
    "9999-12-31T23:59",
    "1e999_a",
    "1e300_a",
    "-1.5_a",
    "00000000-0000-0000-0000-000000000000",
  ],
];

/** Every path into a procedure's input that its schema names, with the values that it lists. */
function placesOf(schema, path = []) {
  const inner = [
    ...Object.entries(schema.properties ?? {}),
    ...(schema.prefixItems ?? []).entries(),
    ...(schema.items ? [[0, schema.items]] : []),
  ].flatMap(([key, part]) => placesOf(part, [...path, key]));
  return [{ path, listed: schema.enum ?? [] }, ...inner];
}

function withValue(input, [key, ...rest], value) {
  if (key === undefined) return value;
  const container = typeof input === "object" && input !== null ? input : typeof key === "number" ? [] : {};
  return Object.assign(Array.isArray(container) ? [...container] : { ...container }, {
    [key]: withValue(container[key], rest, value),
  });
}

test(`${REQUESTS} malformed requests cause no fault, and a refusal changes no record`, async () => {
  const server = await ownServer({ env: { RATE_LIMITS: "off" } });
  const tested = procedures.filter(({ name }) => !ENDS_THE_SESSION.includes(name));
  const tables = (await server.db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => name !== "signInCodes");
  const records = () => Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()));
  const faults = [];
  let refusals = 0;

  for (const [seed, { name, access, input }] of tested.entries()) {
    const { people, inputOf } = await everyCall(server.seed, server.clock.time);
    const token = people[access[0]]?.token;
    const anyChange = fc
      .constantFrom(
        ...placesOf(toJsonSchema(input, { errorMode: "ignore", typeMode: "input", target: "draft-2020-12" })),
      )
      .chain(({ path, listed }) =>
        fc.tuple(
          fc.constant(path),
          fc.oneof(
            fc.constantFrom(undefined, ...NASTY, ...listed),
            fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
          ),
        ),
      );
    const bodies = fc
      .sample(fc.array(anyChange, { minLength: 1, maxLength: 2 }), {
        seed,
        numRuns: Math.ceil(REQUESTS / tested.length),
      })
      .map((changes) => changes.reduce((body, [path, value]) => withValue(body, path, value), inputOf(name)));

    const refused = [];
    for (const body of bodies) {
      const { status, text } = await rawCall(server.url, name, token, body);
      const { code, message } = JSON.parse(text);
      if (status >= 500 || (status !== 200 && !(code && message)))
        faults.push({ name, status, body: JSON.stringify(body)?.slice(0, 300) });
      if (status === 400) refused.push(body);
    }
    refusals += refused.length;
    if (seed % 6 === 0) {
      const before = await records();
      for (const body of refused.slice(0, 20)) await rawCall(server.url, name, token, body);
      expect(await records(), name).toEqual(before);
    }
    await server.db.deleteFrom("reports").execute();
  }
  expect(faults).toEqual([]);
  expect(refusals).toBeGreaterThan(REQUESTS / 2);
}, 300_000);
