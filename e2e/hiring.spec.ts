import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { apply, decide, post, say } from "../server/src/testing/samples";
import { DENVER, milesNorth } from "../server/src/testing/seed";
import { askToSignUp, enterCode } from "./support/journeys";
import { expectPins } from "./support/map";
import { button, choice, expect, expectAccessible, field, shown, tab, test } from "./support/test";

const NO_JOBS = "No jobs match — widen radius or clear filters";

test("Acceptance check 6: a new Bakersfield employer's posting is pending, and seekers don't see it", async ({
  server,
  visit,
}) => {
  const page = await visit(undefined);
  await askToSignUp(page, { email: "shop@example.com", role: "employer" });
  await enterCode(page, await server.codeFor("shop@example.com"));
  await field(page, "Business name").fill("Test Bakery");
  await field(page, "Business address").fill("1600 Truxtun Ave, Bakersfield, CA 93301");
  await button(page, "Find the address").click();
  await expect(shown(page, "This address is in our service area.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Confirm the pin").click();

  await button(page, "New posting").click();
  await field(page, "Title").fill("Baker");
  await button(page, "Save draft").click();
  await button(page, /^Baker.*Draft/s).click();
  await choice(page, "Restaurant").click();
  await field(page, "Description").fill("Bake bread. Tell us your age.");
  await expect(shown(page, "This seems to ask for an applicant's age")).toBeVisible();
  await field(page, "Description").fill("Bake bread.");
  await field(page, "Pay from").fill("45,000");
  await button(page, "Submit").click();
  await expect(shown(page, "For a yearly amount, choose Salaried.")).toBeVisible();
  await expect(shown(page, "California expects a pay scale")).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(field(page, "Description")).toHaveValue("Bake bread.");
  await field(page, "Pay from").fill("$18.50");
  await field(page, "Schedule").fill("Mornings");
  await button(page, "Preview").click();
  await expect(page.getByRole("dialog")).toContainText("$18.50/hr");
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await button(page, "Submit").click();
  await expect(button(page, /^Baker.*Pending review/s)).toBeVisible();
  await expectAccessible(page);

  const seeker = await visit(await server.seed.seeker({ home: { lat: 35.37, lng: -119.02 } }), "/map");
  await expect(shown(seeker, NO_JOBS)).toBeVisible();
  await expectPins(seeker, []);
});

test("Acceptance check 7: the employer sees a reviewer's rejection and its reason", async ({ server, visit }) => {
  const employer = await server.seed.employer({ trusted: false });
  await post(employer, { description: "Message us on WhatsApp." });
  const staff = await visit(await server.seed.reviewer());
  await expect(button(staff, /Cashier.*Moves to a chat app/s)).toBeVisible();
  await expectAccessible(staff);
  await button(staff, /Cashier/).click();
  await expect(shown(staff, employer.email)).toBeVisible();
  await expectAccessible(staff);
  await button(staff, "Reject").click();
  const sheet = staff.getByRole("dialog");
  await sheet.getByRole("button", { name: "Reject" }).click();
  await expect(sheet).toContainText("Fill this in.");
  await field(staff, "Reason").fill("Keep the conversation in the app.");
  await sheet.getByRole("button", { name: "Reject" }).click();
  await expect(shown(staff, "Nothing to review")).toBeVisible();

  const page = await visit(employer);
  await expect(button(page, /Cashier.*Rejected.*Keep the conversation in the app/s)).toBeVisible();
});

test("Acceptance check 8: the employer sees a city and ZIP only, and opening the applicant marks it viewed", async ({
  server,
  visit,
}) => {
  const [seeker, employer] = [await server.seed.seeker(), await server.seed.employer()];
  const postingId = await server.seed.posting({ by: employer });
  const phone = await visit(seeker, `/job/${postingId}`);
  await button(phone, "Apply").click();
  await field(phone, "Your message").fill("I can start on Monday.");
  await field(phone, "Phone").fill("303.555.0142");
  await expectAccessible(phone);
  await button(phone, "Send application").click();
  await expect(button(phone, /Cashier.*Sent/s)).toBeVisible();
  await expectAccessible(phone);
  expect(await server.mailTo(employer.email)).toBe("New application: Cashier");

  const page = await visit(employer);
  await button(page, /^Cashier.*1 applicant/s).click();
  await expect(button(page, /Test seeker.*Denver 80202/s)).toBeVisible();
  await expectAccessible(page);
  expect((await seeker.api.applications.mine({})).items).toMatchObject([{ status: "sent" }]);
  await button(page, /Test seeker/).click();
  await expect(button(page, "Call (303) 555-0142")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/Home St|1995|@example/);
  await expect(shown(page, /^Viewed$/)).toBeVisible();
  await phone.reload();
  await expect(button(phone, /Cashier.*Viewed/s)).toBeVisible();
});

test("Acceptance check 9: a reply shows as replied, and arrives in an open thread with no refresh", async ({
  server,
  visit,
}) => {
  const [seeker, employer] = [await server.seed.seeker(), await server.seed.employer()];
  const { id } = await apply(seeker, await server.seed.posting({ by: employer }));
  await employer.api.applications.markViewed({ id });
  const page = await visit(employer, `/thread/${id}`);
  await field(page, "Message").fill("Can you come on Tuesday?");
  await button(page, "Send").click();
  expect(await server.mailTo(seeker.email)).toBe("New reply: Cashier");

  const phone = await visit(seeker, "/applications");
  await expect(
    phone
      .getByRole("navigation")
      .getByLabel(/1 unread/)
      .first(),
  ).toBeVisible();
  await button(phone, /Cashier.*Replied/s).click();
  await expect(phone.getByRole("log")).toContainText("Can you come on Tuesday?");
  await expectAccessible(phone);
  await field(phone, "Message").fill("Yes, I can.");
  await phone.keyboard.press("Enter");
  await expect(page.getByRole("log")).toContainText("Yes, I can.");
  await expect.poll(() => seeker.api.applications.unread({})).toEqual({ count: 0 });
});

test("Acceptance check 10: Apply is disabled after applying, and a second application takes two taps", async ({
  server,
  visit,
}) => {
  const [first, second] = await server.seed.postings(await server.seed.employer(), [{}, { title: "Stocker" }]);
  const seeker = await server.seed.seeker();
  const page = await visit(seeker, `/job/${first}/apply`);
  await field(page, "Your message").fill("I can start on Monday.");
  await button(page, "Send application").click();
  await expect(button(page, /Cashier.*Sent/s)).toBeVisible();
  await page.goto(`/job/${first}`);
  await expect(button(page, "Applied")).toBeDisabled();

  await page.goto(`/job/${second}`);
  await button(page, "Apply").click();
  await button(page, "Send application").click();
  await expect(button(page, /Stocker.*Sent/s)).toBeVisible();
  expect((await seeker.api.applications.mine({})).items.map(({ message }) => message)).toEqual(
    Array(2).fill("I can start on Monday."),
  );
});

test("an employer goes from a spreadsheet of twenty jobs at three locations to a booked interview and a hire", async ({
  server,
  visit,
}) => {
  const [employer, seeker] = [await server.seed.employer(), await server.seed.seeker()];
  await employer.api.locations.save({
    id: randomUUID(),
    name: "North",
    address: "1 Main St, Denver, CO 80216",
    ...milesNorth(DENVER, 3),
  });
  const page = await visit(employer, "/locations");
  await button(page, "Add a location").click();
  await field(page, "Location name").fill("Lakewood");
  await field(page, "Business address").fill("7000 W Alameda Ave, Lakewood, CO 80226");
  await button(page, "Find the address").click();
  await expect(button(page, "Save")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(button(page, /^Lakewood/)).toBeVisible();
  await expectAccessible(page);

  await tab(page, "Postings").click();
  await button(page, "Import a spreadsheet").first().click();
  const downloaded = async (name) => {
    const download = page.waitForEvent("download");
    await button(page, name).click();
    return readFile(await (await download).path(), "utf8");
  };
  const template = await downloaded("Download the template");
  const rows = Array.from(
    { length: 19 },
    (_, n) => `Job ${n},Retail,Hourly,$${18 + n},,Days,Work.,${["Main", "North", "Lakewood"][n % 3]}\n`,
  ).join("");
  async function choose(content) {
    const chooser = page.waitForEvent("filechooser");
    await button(page, /^Choose (a|the corrected) file$/).click();
    await (await chooser).setFiles({ name: "jobs.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
  }
  await choose(template + rows.replace("$20", "twenty"));
  await expect(shown(page, "Row 5")).toBeVisible();
  await expect(shown(page, "Pay min:")).toBeVisible();
  await expectAccessible(page);
  await choose(template + rows);
  await button(page, "Import 20 jobs").click();
  await expect(shown(page, "Imported 20 jobs")).toBeVisible();

  const { items, total } = await seeker.api.postings.list({});
  expect([total, new Set(items.map(({ lat }) => lat)).size]).toEqual([20, 3]);
  const { id } = await apply(seeker, items[0].id);
  await tab(page, "Applicants").click();
  await expect(button(page, /Test seeker/)).toBeVisible();
  await expectAccessible(page);
  expect(await downloaded("Export to CSV")).toContain('"Test seeker","Denver","80202"');
  await button(page, /Test seeker/).click();
  await button(page, "Offer an interview").click();
  await button(page, "Add a time").click();
  await expectAccessible(page);
  await button(page, "Send the offer").click();
  await expect(shown(page, "Waiting for Test seeker to pick a time")).toBeVisible();

  const phone = await visit(seeker, `/thread/${id}`);
  await phone.getByRole("radio").last().click();
  await expectAccessible(phone);
  await button(phone, "Book this time").click();
  await expect(button(phone, "Add to calendar")).toBeVisible();
  expect(await downloaded("Add to calendar")).toMatch(/DTSTART;TZID=America\/Denver:\d{8}T100000/);

  await button(page, "More actions").click();
  await button(page, "Hire").click();
  await field(page, "Message to Test seeker").fill("The job is yours.");
  await button(page, "Hire").click();
  await expect(phone.getByRole("log")).toContainText(/Closed.*Hired.*The job is yours/s);
  await expect(field(phone, "Message")).toBeVisible();
});

test("a reported thread reaches staff, who see what changed in a posting, remove it and leave a record", async ({
  server,
  visit,
}) => {
  const [seeker, employer, reviewer] = [
    await server.seed.seeker(),
    await server.seed.employer({ trusted: false }),
    await server.seed.reviewer(),
  ];
  const { id: postingId } = await post(employer);
  await decide(reviewer, postingId);
  const { id } = await apply(seeker, postingId);
  await say(employer, id, "Send us $50 first.");
  await post(employer, { id: postingId, payMin: 40 });

  const phone = await visit(seeker, `/thread/${id}`);
  await button(phone, "More actions").click();
  await button(phone, "Report").click();
  await choice(phone, "It looks like a scam").click();
  await expectAccessible(phone);
  await button(phone, "Send report").click();
  await button(phone, "More actions").click();
  await button(phone, "Block").click();
  await button(phone, "Block").click();
  await expect(shown(phone, "You blocked Test Market.")).toBeVisible();

  const staff = await visit(reviewer, `/review/${postingId}`);
  await expect(staff.getByRole("main")).toContainText(/Before: \$20\/hr.*Now: \$40\/hr/s);
  await button(staff, "Back").click();
  await button(staff, "1 open report").click();
  await expectAccessible(staff);
  await button(staff, /It looks like a scam/).click();
  await expect(shown(staff, "Send us $50 first.")).toBeVisible();
  await expectAccessible(staff);
  await button(staff, "Remove posting").click();
  await field(staff, "Reason").fill("It asks for money.");
  await staff.getByRole("dialog").getByRole("button", { name: "Remove posting" }).click();
  await tab(staff, "Record").click();
  await expect(button(staff, /Posting removed.*It asks for money/s)).toBeVisible();
  await expectAccessible(staff);
});
