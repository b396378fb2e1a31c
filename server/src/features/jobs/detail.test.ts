import { describe, expect, test } from "vitest";
import { apply, idsOf, listAll, post } from "../../testing/samples";
import { DENVER, milesNorth } from "../../testing/seed";
import { useServer } from "../../testing/use-server";

const server = await useServer();
const { seed } = server;
const NOT_FOUND = { status: 404 };

test("a full address gets four times, and the list the same minutes", async () => {
  const id = await seed.posting(milesNorth(DENVER, 6));
  const { api } = await seed.seeker();
  const job = await api.postings.get({ id });
  expect(job.distanceMiles).toBeCloseTo(6);
  expect(job.travel).toEqual({ driveMin: 12, bikeMin: 36, walkMin: 120, transitEstMin: 32, approximate: true });
  expect((await api.postings.list({ mode: "bike", bbox: [job.lng, job.lat, job.lng, job.lat] })).items).toMatchObject([
    { id, minutes: 36 },
  ]);
});

test("a job at the door is 0 miles and 1 minute away", async () => {
  const job = await (await seed.seeker()).api.postings.get({ id: await seed.posting() });
  expect(job).toMatchObject({ distanceMiles: 0, travel: { driveMin: 1, bikeMin: 1, walkMin: 1, transitEstMin: 12 } });
});

test("an area-only job has a distance, and no street, times or route", async () => {
  const { id } = await post(await seed.employer(), { showFullAddress: false });
  const { api } = await seed.seeker();
  expect(await api.postings.get({ id })).toMatchObject({
    street: null,
    lat: 39.74,
    lng: -104.99,
    travel: null,
    distanceMiles: expect.any(Number),
  });
  expect((await api.postings.list({ mode: "walk" })).items.find((row) => row.id === id).minutes).toBeNull();
  expect(await api.postings.route({ id, mode: "walk" })).toEqual({ line: null });
});

test("a posting that isn't live shows its current text to its owner and staff, its last live text to those who saved it or applied, and nothing to others", async () => {
  const employer = await seed.employer({ trusted: false });
  const id = await seed.posting({ by: employer });
  const [saver, applicant, stranger] = [await seed.seeker(), await seed.seeker(), await seed.seeker()];
  await saver.api.saved.toggle({ postingId: id, saved: true });
  await apply(applicant, id);
  await post(employer, { id, title: "Unreviewed" });
  await employer.api.business.rename({ businessName: "Unreviewed name" });

  for (const { api } of [employer, await seed.reviewer()])
    expect((await api.postings.get({ id })).title).toBe("Unreviewed");
  for (const { api } of [saver, applicant]) {
    expect(await api.postings.get({ id })).toMatchObject({ title: "Cashier", open: false });
    expect(
      JSON.stringify([await api.postings.get({ id }), await api.saved.list({}), await api.applications.mine({})]),
    ).not.toContain("Unreviewed");
  }
  for (const { api } of [stranger, await seed.employer()])
    await expect(api.postings.get({ id })).rejects.toMatchObject(NOT_FOUND);
  await expect(stranger.api.saved.toggle({ postingId: id, saved: true })).rejects.toMatchObject(NOT_FOUND);
});

describe("a minimum age", () => {
  test("hides the job from someone younger, who can't apply", async () => {
    const id = await seed.posting({ minimumAge: 18 });
    const [young, grown] = [
      await seed.seeker({ birthDate: "2009-01-07" }),
      await seed.seeker({ birthDate: "2009-01-06" }),
    ];
    expect(idsOf(await listAll(young))).not.toContain(id);
    expect(idsOf((await young.api.postings.nearest({})).items)).not.toContain(id);
    await expect(young.api.postings.get({ id })).rejects.toMatchObject(NOT_FOUND);
    await expect(apply(young, id)).rejects.toMatchObject({ code: "TOO_YOUNG_FOR_JOB" });
    await expect(apply(grown, id)).resolves.toMatchObject({ status: "sent" });
  });

  test("when raised, changes nothing that the employer can see of an applicant", async () => {
    const employer = await seed.employer();
    const { id: postingId } = await post(employer);
    const young = await seed.seeker({ birthDate: "2010-06-01" });
    const { id } = await apply(young, postingId);
    const view = () =>
      Promise.all([employer.api.applications.forPosting({ postingId }), employer.api.applications.get({ id })]);
    const before = await view();
    await post(employer, { id: postingId, minimumAge: 21 });
    expect(await view()).toEqual(before);
    expect((await young.api.applications.get({ id })).writable).toBe(true);
  });
});

test("saving is safe to repeat, and a closed job stays in the list as closed", async () => {
  const employer = await seed.employer();
  const postingId = await seed.posting({ by: employer });
  const { api } = await seed.seeker();
  for (const saved of [true, false, false, true, true]) await api.saved.toggle({ postingId, saved });
  expect(await api.saved.marks({})).toEqual({ saved: [postingId], applied: [] });
  await employer.api.postings.close({ id: postingId });
  expect((await api.saved.list({})).items).toMatchObject([{ postingId, title: "Cashier", open: false }]);
  await api.saved.toggle({ postingId, saved: false });
  expect((await api.saved.list({})).items).toEqual([]);
});
