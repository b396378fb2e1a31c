import { DENVER, milesNorth } from "../server/src/testing/seed";
import { pressWithKeys, typeWithKeys } from "./support/journeys";
import { mapOn } from "./support/map";
import { button, choice, expect, field, shown, test } from "./support/test";

test("posting, reviewing, signing up, finding the job, applying and replying all work by keyboard alone", async ({
  server,
  visit,
}) => {
  const employer = await visit(await server.seed.employer({ trusted: false, location: milesNorth(DENVER, 5) }));
  await pressWithKeys(employer, button(employer, "New posting"));
  await typeWithKeys(employer, field(employer, "Title"), "Baker");
  await pressWithKeys(employer, choice(employer, "Restaurant"), "Space");
  await typeWithKeys(employer, field(employer, "Description"), "Bake bread.");
  await typeWithKeys(employer, field(employer, "Pay from"), "21");
  await typeWithKeys(employer, field(employer, "Schedule"), "Mornings\n");
  await expect(shown(employer, "Sent for review")).toBeVisible();

  const staff = await visit(await server.seed.reviewer());
  await pressWithKeys(staff, button(staff, /Baker/));
  await pressWithKeys(staff, button(staff, "Approve"));
  await expect(shown(staff, "Nothing to review")).toBeVisible();

  const page = await visit(undefined);
  await pressWithKeys(page, button(page, "Create an account"));
  await pressWithKeys(page, page.getByRole("radio", { name: /Find a job/ }), "Space");
  await typeWithKeys(page, field(page, "Your name"), "Test person");
  for (const [name, part] of Object.entries({ Month: "01", Day: "15", Year: "2000" })) {
    await typeWithKeys(page, page.getByRole("textbox", { name, exact: true }), part);
  }
  await typeWithKeys(page, field(page, "Email"), "keys@example.com\n");
  await typeWithKeys(page, field(page, "Six-digit code"), `${await server.codeFor("keys@example.com")}\n`);
  await typeWithKeys(page, field(page, "Home address"), "80202\n");
  await pressWithKeys(page, page.getByLabel(/^Pin\. Drag it/), "ArrowDown");
  await expect(shown(page, "Pin placed by you")).toBeVisible();
  await pressWithKeys(page, button(page, "Confirm home"));

  await pressWithKeys(page, mapOn(page).locator("[data-marker=pin]"));
  await pressWithKeys(page, button(page, /Baker/));
  await pressWithKeys(page, button(page, "Apply"));
  await typeWithKeys(page, field(page, "Your message"), "I love bread.");
  await pressWithKeys(page, button(page, "Send application"));
  await expect(button(page, /Baker.*Sent/s)).toBeVisible();

  await pressWithKeys(employer, employer.getByRole("tab", { name: /Applicants/ }));
  await pressWithKeys(employer, button(employer, /Test person/));
  await typeWithKeys(employer, field(employer, "Message"), "Come by tomorrow.\n");
  await pressWithKeys(page, button(page, /Baker/));
  await expect(page.getByRole("log")).toContainText("Come by tomorrow.");
});
