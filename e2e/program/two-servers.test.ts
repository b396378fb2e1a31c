import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { CASHIER } from "../../server/src/testing/samples";
import { install, usePostgres } from "./support";

const postgres = await usePostgres();

test("two servers on one PostgreSQL share postings, sessions and limits, and send no mail twice", async () => {
  const installation = await install("PostgreSQL", postgres);
  installation.env.RATE_LIMITS = "on";
  const servers = await Promise.all([installation.serve(), installation.serve()]);
  const [one, other] = servers;
  const [seeker, employer] = [await one.seed.seeker(), await one.seed.employer()];
  const seekerElsewhere = other.client(seeker.token);

  const applications = 60;
  for (let count = 1; count <= applications; count++) {
    const { id: postingId } = await employer.api.postings.submit({
      id: randomUUID(),
      ...CASHIER,
      title: `Cashier ${count}`,
    });
    expect((await seekerElsewhere.postings.inBox({ bbox: [-106, 39, -104, 41], filters: {} })).total).toBe(count);
    await seekerElsewhere.applications.create({ id: randomUUID(), postingId, message: "Hello" });
  }
  const unsent = () => one.db.selectFrom("outbox").select("id").where("sentAt", "is", null).execute();
  await expect.poll(unsent, { timeout: 60_000 }).toEqual([]);

  await seeker.api.auth.signOut({});
  await expect(seekerElsewhere.account.get({})).rejects.toMatchObject({ status: 401 });
  const codes = await Promise.allSettled(
    Array.from({ length: 16 }, (_, turn) => servers[turn % 2].client().auth.requestCode({ email: "new@example.com" })),
  );
  expect(codes.filter(({ status }) => status === "fulfilled")).toHaveLength(10);

  await Promise.all(servers.map((server) => server.close()));
  const mails = servers.flatMap(({ lines }) => lines.filter((line) => line.startsWith(`Mail to ${employer.email}`)));
  expect([mails.length, new Set(mails).size]).toEqual([applications, applications]);
});
