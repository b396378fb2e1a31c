import { tooManyRequests } from "@local-job-map/core/contract/refusal";
import { HOUR, MINUTE, SECOND } from "@local-job-map/core/rules/calendar";
import { LRUCache } from "lru-cache";
import type { Db } from "../db/database";
import type { Signer } from "./signer";

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
  /** Counted in this process alone, which is cheap enough for reads. */
  perProcess?: true;
}

/** What every call counts against. A school or a library may have a few hundred people behind one address. */
export const CALL_LIMITS = {
  read: {
    account: { name: "reads", max: 6000, windowMs: MINUTE, perProcess: true },
    address: { name: "anonymous reads", max: 6000, windowMs: MINUTE, perProcess: true },
  },
  write: {
    account: { name: "writes", max: 600, windowMs: MINUTE },
    address: { name: "sign-in calls", max: 1500, windowMs: HOUR },
  },
} satisfies Record<string, Record<string, Limit>>;

export interface Limiter {
  /** Counts one use by `subject`, and refuses it past the limit. Not for use inside a transaction. */
  spend(limit: Limit, subject: string): Promise<void>;
  /** Gives one use back, for limits that count only failures. */
  refund(limit: Limit, subject: string): Promise<void>;
}

interface Window {
  used: number;
  resetsAt: number;
}

export function createLimiter(options: { db: Db; signer: Signer; now(): number; enabled: boolean }): Limiter {
  const { db, signer, now, enabled } = options;
  const windows = new LRUCache<string, Window>({ max: 50_000 });

  // Subjects are email and IP addresses, which have no business in the database.
  const storedKey = (limit: Limit, subject: string) => signer.digest(`${limit.name}:${subject}`);

  function countInProcess(limit: Limit, subject: string): Window {
    const key = `${limit.name}:${subject}`;
    let window = windows.get(key);
    if (!window || window.resetsAt <= now()) {
      window = { used: 0, resetsAt: now() + limit.windowMs };
      windows.set(key, window);
    }
    window.used++;
    return window;
  }

  function countInDatabase(limit: Limit, subject: string): Promise<Window> {
    const time = now();
    const resetsAt = time + limit.windowMs;
    return db
      .insertInto("rateLimits")
      .values({ key: storedKey(limit, subject), used: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet((eb) => {
          const ifOpen = eb.case().when("rateLimits.resetsAt", ">", time);
          return {
            used: ifOpen
              .then(eb("rateLimits.used", "+", 1))
              .else(1)
              .end(),
            resetsAt: ifOpen.then(eb.ref("rateLimits.resetsAt")).else(eb.ref("excluded.resetsAt")).end(),
          };
        }),
      )
      .returning(["used", "resetsAt"])
      .executeTakeFirstOrThrow();
  }

  return {
    async spend(limit, subject) {
      if (!enabled) return;
      const { used, resetsAt } = limit.perProcess
        ? countInProcess(limit, subject)
        : await countInDatabase(limit, subject);
      if (used > limit.max) throw tooManyRequests({ retryAfterSeconds: Math.ceil((resetsAt - now()) / SECOND) });
    },
    async refund(limit, subject) {
      await db
        .updateTable("rateLimits")
        .set((eb) => ({ used: eb("used", "-", 1) }))
        .where("key", "=", storedKey(limit, subject))
        .execute();
    },
  };
}
