import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import yazl from "yazl";
import { BAKERSFIELD_SHOP, post } from "../../testing/samples";
import { useServer } from "../../testing/use-server";

const { seed } = await useServer();

const HEADER = [
  "Title",
  "Category",
  "Pay type",
  "Pay min",
  "Pay max",
  "Schedule",
  "Description",
  "Show full address",
  "Apply by",
];
const ROWS = [
  [
    "Cashier",
    "Retail",
    "Hourly",
    "18.50",
    "21",
    "Weekdays, 4 to 8",
    "Help customers at the café. You’ll learn the register.",
    "Yes",
    "2027-02-15",
  ],
  [
    "Enfermería",
    "Healthcare",
    "Salaried",
    "45000",
    "",
    "Mañanas",
    "Cuida a niños y adultos.\nTrabaja en equipo.",
    "No",
    "2027-02-03",
  ],
];
const csv = (rows, separator = ",", end = "\n") =>
  rows.map((row) => row.map((cell) => `"${cell}"`).join(separator)).join(end);
const edited = (changes) => [HEADER, ...ROWS.map((row, index) => Object.assign([...row], changes[index]))];
const CLEAN = csv([HEADER, ...ROWS]);

const send = ({ api }, content, dryRun = true) =>
  api.postings.import({ fileName: "jobs", base64: Buffer.from(content).toString("base64"), dryRun });
const stored = async ({ api }) => (await api.postings.mine({})).items;
const reader = await seed.employer();

test("a preview shows each row's posting and stores nothing", async () => {
  expect((await send(reader, CLEAN)).rows).toMatchObject([
    {
      line: 2,
      problems: [],
      posting: {
        title: "Cashier",
        payMin: 18.5,
        payMax: 21,
        showFullAddress: true,
        applyBy: "2027-02-15",
        change: "new",
      },
    },
    {
      line: 3,
      problems: [],
      posting: { title: "Enfermería", payType: "salaried", payMin: 45_000, payMax: null, showFullAddress: false },
    },
  ]);
  expect(await stored(reader)).toEqual([]);
});

const typedCell = (cell) =>
  /^2027/.test(cell)
    ? { value: new Date(cell), format: "mm/dd/yyyy" }
    : /^[\d.]+$/.test(cell)
      ? Number(cell)
      : cell || null;
test.each([
  ["semicolons and decimal commas", csv(edited([{ 3: "18,50" }]), ";", "\r\n")],
  ["UTF-16 with tabs", iconv.encode(csv([HEADER, ...ROWS], "\t"), "utf16le", { addBOM: true })],
  ["Windows-1252", iconv.encode(CLEAN, "windows-1252")],
  ["a byte-order mark and decomposed accents", `\uFEFF${CLEAN.normalize("NFD")}`],
  [
    "a title above the header, and empty rows",
    `Open jobs, January\n\n${csv([HEADER, ROWS[0], [], ["", ""], ROWS[1]])}\n,,,\n`,
  ],
  [
    "other letter case, and Spanish",
    csv([
      HEADER.map((name) => name.toUpperCase().replace(" ", "_")),
      ...edited([
        { 1: "RETAIL", 2: "por hora", 7: "sí" },
        { 1: "salud", 7: "FALSE" },
      ]).slice(1),
    ]),
  ],
  ["money as it is typed", csv(edited([{ 3: "$18.50", 4: " $ 21.00 " }, { 3: "$45,000" }]))],
  ["US dates", csv(edited([{ 8: "2/15/2027" }, { 8: "2/3/27" }]))],
  ["day-first dates", csv(edited([{ 8: "15.02.2027" }, { 8: "03.02.2027" }]))],
  ["dates in words", csv(edited([{ 8: "Feb 15, 2027" }, { 8: "3-Feb-27" }]))],
  ["a workbook", await writeExcelFile([["Jobs"], [], HEADER, ...ROWS.map((row) => row.map(typedCell))]).toBuffer()],
])("a file with %s gives the same postings as a clean one", async (_, content) => {
  const postings = async (file) => (await send(reader, file)).rows.map(({ posting, problems }) => posting ?? problems);
  expect(await postings(content)).toEqual(await postings(CLEAN));
});

test("each problem is named by row and column, and stops the whole import", async () => {
  const employer = await seed.employer();
  const rows = [
    ...edited([{ 8: "" }, { 1: "Food", 4: "40000", 5: "", 8: "2/3/2027" }]),
    ROWS[0],
    [...ROWS[0], "stray"],
    Object.assign([...ROWS[0]], { 0: "Late", 8: "2027-06-01" }),
  ];
  const result = await send(employer, csv(rows), false);
  expect(result.rows.map(({ line, problems }) => [line, ...problems.map(({ column }) => column)])).toEqual([
    [2],
    [3, "Apply by", "Category", "Schedule", "Pay max"],
    [4, "Title"],
    [5, "Description"],
    [6, "Apply by"],
  ]);
  expect(result.rows[1].problems[0].message).toContain("2027-02-03 or 2027-03-02");
  expect([result.imported, await stored(employer)]).toEqual([false, []]);
});

test("a row with an open posting's location, title and schedule updates it, keeping what the sheet doesn't say", async () => {
  const employer = await seed.employer();
  const { id } = await post(employer, {
    title: "CASHIER",
    schedule: ROWS[0][5],
    minimumAge: 18,
    showFullAddress: false,
  });
  const file = csv(edited([{ 7: "" }]));
  const changes = async () => (await send(employer, file, false)).rows.map(({ posting }) => posting.change);
  expect([await changes(), await changes()]).toEqual([
    ["updated", "new"],
    ["unchanged", "unchanged"],
  ]);
  expect(await employer.api.postings.own({ id })).toMatchObject({
    payMin: 18.5,
    minimumAge: 18,
    showFullAddress: false,
    status: "live",
  });
  expect(await stored(employer)).toHaveLength(2);
});

test("a new employer's rows go to review, at the locations that they name", async () => {
  const employer = await seed.employer({ trusted: false });
  await employer.api.locations.save({ id: randomUUID(), name: "Kern", ...BAKERSFIELD_SHOP });
  expect((await send(employer, CLEAN)).rows[0].problems).toEqual([
    { column: "Location", message: expect.stringMatching(/Kern, Main|Main, Kern/) },
  ]);
  await send(
    employer,
    csv([
      [...HEADER, "Location"],
      [...ROWS[0], "main"],
      [...ROWS[0], "Bakersfield"],
    ]),
    false,
  );
  expect((await stored(employer)).map(({ city, status }) => `${city} ${status}`).sort()).toEqual([
    "Bakersfield pending",
    "Denver pending",
  ]);
});

async function zipBomb() {
  const zip = new yazl.ZipFile();
  zip.addBuffer(Buffer.alloc(45 * 2 ** 20), "xl/worksheets/sheet1.xml");
  zip.end();
  return buffer(zip.outputStream);
}
test.each([
  ["5,001 rows", () => csv([HEADER, ...Array(5001).fill(ROWS[0])]), "FILE_TOO_LARGE"],
  ["over 5 MB", () => "x".repeat(5 * 2 ** 20 + 1), "FILE_TOO_LARGE"],
  ["a workbook that unpacks to far more", zipBomb, "FILE_TOO_LARGE"],
  ["a missing column", () => CLEAN.replace("Pay min", "Wage"), "BAD_HEADER"],
  ["nothing in it", () => "", "BAD_HEADER"],
  ["an unclosed quote", () => `${CLEAN}\n"Cook`, "UNREADABLE_FILE"],
  ["a cut workbook", () => "PK\x03\x04 and no more", "UNREADABLE_FILE"],
])("a file with %s is refused whole", async (_, content, code) => {
  await expect(send(reader, await content(), false)).rejects.toMatchObject({ code });
});
