import * as v from "valibot";
import type { Phrase } from "../rules/language";

/** The body of every answer that isn't a 200, in the language of the request's Accept-Language. */
export const ErrorBody = v.object({
  code: v.string(),
  message: v.string(),
  fields: v.optional(v.array(v.object({ path: v.string(), message: v.string() }))),
});
export type ErrorBody = v.InferOutput<typeof ErrorBody>;

interface RefusalDetails {
  /** The input field that a form shows the message beside. */
  field?: string;
  retryAfterSeconds?: number;
}

export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    readonly phrase: Phrase,
    readonly details: RefusalDetails = {},
  ) {
    super(phrase.en);
  }
}

/** The server throws `jobClosed()`, and the app compares an error's code with `jobClosed.code`. */
export function refusal(code: string, status: number, phrase: Phrase, always?: RefusalDetails) {
  const create = (details?: RefusalDetails) => new Refusal(code, status, phrase, { ...always, ...details });
  return Object.assign(create, { code, phrase });
}

export const INVALID_INPUT = "INVALID_INPUT";

/** For a field's rule that needs the clock or the database. */
export const invalidField = (field: string, phrase: Phrase) => new Refusal(INVALID_INPUT, 400, phrase, { field });

export const signedOut = refusal("SIGNED_OUT", 401, {
  en: "Sign in to continue.",
  es: "Inicia sesión para continuar.",
});

export const forbidden = refusal("FORBIDDEN", 403, {
  en: "Your account can't do this.",
  es: "Tu cuenta no puede hacer esto.",
});

/** Also the answer for someone else's record, so that ids reveal nothing. */
export const notFound = refusal("NOT_FOUND", 404, {
  en: "We couldn't find that. It may have been removed.",
  es: "No lo encontramos. Puede que se haya eliminado.",
});

export const idTaken = refusal("ID_TAKEN", 409, {
  en: "That id is already in use. Send a new one.",
  es: "Ese identificador ya está en uso. Envía uno nuevo.",
});

export const tooManyRequests = refusal("TOO_MANY_REQUESTS", 429, {
  en: "Too many tries. Wait a little, then try again.",
  es: "Demasiados intentos. Espera un poco y vuelve a intentarlo.",
});

export const unavailable = refusal("UNAVAILABLE", 503, {
  en: "The service is having trouble. Try again in a moment.",
  es: "El servicio tiene problemas. Vuelve a intentarlo en un momento.",
});
