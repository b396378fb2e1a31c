import { randomUUID } from "node:crypto";
import type { User } from "@local-job-map/core/contract/account";
import { type Session, suspended } from "@local-job-map/core/contract/auth";
import type { Db, Row } from "../../db/database";
import { type SessionServices, startSession } from "../../http/sessions";

type NewUser = Pick<Row<"users">, "role" | "email" | "displayName" | "createdAt"> & Partial<Row<"users">>;

export const findUserByEmail = (db: Db, email: string) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export const insertUser = (db: Db, user: NewUser) =>
  db
    .insertInto("users")
    .values({ id: randomUUID(), language: "en", mailOn: true, ...user })
    .returningAll()
    .executeTakeFirstOrThrow();

export async function ownAccount(db: Db, userId: string): Promise<User> {
  const { homeOwner, businessOwner, email, ...user } = await db
    .selectFrom("users")
    .leftJoin("homes", "homes.userId", "users.id")
    .leftJoin("employers", "employers.userId", "users.id")
    .select(["users.id", "role", "email", "displayName", "birthDate", "language", "mailOn"])
    .select(["homes.userId as homeOwner", "employers.userId as businessOwner"])
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow();
  return { ...user, email: email ?? "", setUp: user.role === "reviewer" || (homeOwner ?? businessOwner) !== null };
}

/** For someone who has just proved who they are. */
export async function signInAs(db: Db, services: SessionServices, user: Row<"users">): Promise<Session> {
  if (user.suspendedAt !== null) throw suspended();
  return { token: await startSession(db, services, user.id), user: await ownAccount(db, user.id) };
}
