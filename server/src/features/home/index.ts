import { home } from "@local-job-map/core/contract/home";
import type { Db, Row } from "../../db/database";
import { type Feature, handle } from "../../feature";
import { confirmPlace } from "../../geocoding/confirm-place";

const findHome = (db: Db, userId: string) =>
  db.selectFrom("homes").selectAll().where("userId", "=", userId).executeTakeFirst();

const shown = (row: Row<"homes">) => ({ ...row, inServiceArea: row.serviceAreaId !== null });

const get = handle(home.get, async (_, { db, user }) => {
  const row = await findHome(db, user.id);
  return { home: row ? shown(row) : null };
});

const set = handle(home.set, async ({ radiusMiles, ...pin }, { db, user, geocoder }) => {
  const confirmed = confirmPlace(geocoder, pin, "home");
  return db.transaction().execute(async (trx) => {
    const old = await findHome(trx, user.id);
    const moved = old?.lat !== pin.lat || old.lng !== pin.lng;
    // A new radius alone must not replace the typed address with a guess from the pin.
    const place = old && !moved && !pin.address ? old : confirmed;
    const row = { ...place, userId: user.id, radiusMiles, version: (old?.version ?? 0) + Number(moved) };
    await trx
      .insertInto("homes")
      .values(row)
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(row))
      .execute();
    return shown(row);
  });
});

export const homeFeature: Feature = {
  handlers: [get, set],
  personalData: {
    async export(db, user) {
      const row = await findHome(db, user.id);
      if (!row) return {};
      const { street, city, state, zip, lat, lng, radiusMiles } = row;
      return { home: { street, city, state, zip, lat, lng, radiusMiles } };
    },
    async erase(trx, user) {
      await trx.deleteFrom("homes").where("userId", "=", user.id).execute();
    },
  },
};
