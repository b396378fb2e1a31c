import { createHmac } from "node:crypto";
import { sign, unsign } from "cookie-signature";

/** Each purpose has its own key, so that a token made for one is worthless for another. */
export interface Signer {
  sign(purpose: string, value: string): string;
  /** The signed value, unless the token is forged. */
  verify(purpose: string, token: string): string | undefined;
  /** A keyed hash, for storing what must be recognised but not read. */
  digest(value: string): string;
}

export const createSigner = (key: string): Signer => ({
  // Signatures use base64's + and /, which a URL would need escaped.
  sign: (purpose, value) => Buffer.from(sign(value, `${purpose}:${key}`)).toString("base64url"),
  verify: (purpose, token) => unsign(Buffer.from(token, "base64url").toString(), `${purpose}:${key}`) || undefined,
  digest: (value) => createHmac("sha256", key).update(value).digest("base64url"),
});
