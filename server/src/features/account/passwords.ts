import { randomUUID } from "node:crypto";
import { commonPassword } from "@local-job-map/core/contract/auth";
import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import { Semaphore } from "async-mutex";

const COMMON = new Set(dictionary["passwords-common"].filter((password) => password.length >= 8));

// Each hash takes 19 MB and one of Node's four worker threads, which files and compression also need.
const hashing = new Semaphore(2);

// Keyboards differ in how they encode an "ñ".
const asTyped = (password: string) => password.normalize("NFKC");

/** Argon2id, with the library's defaults: 19 MB, two passes. */
export async function hashNewPassword(password: string): Promise<string> {
  if (COMMON.has(password.toLowerCase()) || /^(.{1,3})\1+$/su.test(password)) throw commonPassword();
  return hashing.runExclusive(() => hash(asTyped(password)));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long with no stored hash, so that timing doesn't reveal who has an account. */
export async function passwordMatches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  decoyHash ??= hash(randomUUID());
  const expected = storedHash ?? (await decoyHash);
  return hashing.runExclusive(() => verify(expected, asTyped(password)));
}
