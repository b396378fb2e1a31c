import { randomBytes } from "node:crypto";
import { signedOut } from "@local-job-map/core/contract/refusal";
import { DAY } from "@local-job-map/core/rules/calendar";
import type { Role } from "@local-job-map/core/rules/roles";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import type { Services } from "../services";

const SESSION_LIFETIME = 90 * DAY;

/** The signed-in person. */
export interface Viewer {
  id: string;
  role: Role;
  birthDate: string | null;
  sessionId: string;
}

export type SessionServices = Pick<Services, "signer" | "now">;

export async function startSession(db: Db, { signer, now }: SessionServices, userId: string): Promise<string> {
  const id = randomBytes(18).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ id, userId, createdAt: now(), expiresAt: now() + SESSION_LIFETIME })
    .execute();
  return signer.sign("session", id);
}

/** Signs the person out everywhere, which also drops their phones' push tokens. */
export async function endSessions(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("sessions").where("userId", "=", userId).execute();
}

const findViewer = prepared((db, sessionId: string, now: number) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.role", "users.birthDate", "sessions.id as sessionId"])
    .where("sessions.id", "=", sessionId)
    .where("sessions.expiresAt", ">", now),
);

export async function authenticate({ db, signer, now }: Services, authorization = ""): Promise<Viewer> {
  const sessionId = signer.verify("session", authorization.replace(/^Bearer +/i, ""));
  const [viewer] = sessionId ? await findViewer(db, sessionId, now()) : [];
  if (!viewer) throw signedOut();
  return viewer;
}
