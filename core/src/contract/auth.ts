import * as v from "valibot";
import { ageAt, isOldEnough, MINIMUM_AGE } from "../rules/age";
import { ROLES, SIGN_UP_ROLES, type SignUpRole } from "../rules/roles";
import { DisplayName, User } from "./account";
import { CalendarDate, CHOOSE_ONE, Email, Nothing, REQUIRED, say } from "./fields";
import { group } from "./procedure";
import { invalidField, type Refusal, refusal } from "./refusal";

const OLDEST_AGE = 120;

const tooYoung = (role: SignUpRole) =>
  refusal("TOO_YOUNG", 403, {
    en: `You must be ${MINIMUM_AGE[role]} or older to ${role === "seeker" ? "look for work" : "hire"} here.`,
    es: `Debes tener ${MINIMUM_AGE[role]} años o más para ${role === "seeker" ? "buscar trabajo" : "contratar"} aquí.`,
  })({ field: "birthDate" });

/** The app asks this before it requests a code, and the server asks again. */
export function birthDateRefusal(role: SignUpRole, birthDate: string, now: number): Refusal | undefined {
  const age = ageAt(birthDate, now);
  if (age < 0 || age > OLDEST_AGE) {
    return invalidField("birthDate", {
      en: "Check the year of your birth date.",
      es: "Revisa el año de tu nacimiento.",
    });
  }
  return isOldEnough(role, birthDate, now) ? undefined : tooYoung(role);
}

export const wrongCode = refusal(
  "WRONG_CODE",
  400,
  {
    en: "That code is wrong or has expired. Check it, or ask for a new one.",
    es: "El código es incorrecto o ya venció. Revísalo o pide uno nuevo.",
  },
  { field: "code" },
);

export const wrongPassword = refusal("WRONG_PASSWORD", 401, {
  en: "That email and password don't match. Try again, or sign in with a code.",
  es: "El correo y la contraseña no coinciden. Inténtalo de nuevo o entra con un código.",
});

export const commonPassword = refusal(
  "COMMON_PASSWORD",
  400,
  { en: "That password is too common. Choose another.", es: "Esa contraseña es muy común. Elige otra." },
  { field: "password" },
);

/** Given only for a right code, which stays usable for signing up. */
export const noAccount = refusal("NO_ACCOUNT", 404, {
  en: "There's no account for this email yet. Create one to continue.",
  es: "Aún no hay una cuenta con este correo. Crea una para continuar.",
});

/** Given only for a right code, which stays usable for signing in. */
export const accountExists = refusal("ACCOUNT_EXISTS", 409, {
  en: "This email already has an account. Sign in instead.",
  es: "Este correo ya tiene una cuenta. Inicia sesión.",
});

export const suspended = refusal("SUSPENDED", 403, {
  en: "This account is suspended. Contact us if you think that's a mistake.",
  es: "Esta cuenta está suspendida. Contáctanos si crees que es un error.",
});

const PASSWORD_LENGTH = say({ en: "Use 8 to 128 characters.", es: "Usa de 8 a 128 caracteres." });
export const NewPassword = v.pipe(
  v.string(PASSWORD_LENGTH),
  v.minLength(8, PASSWORD_LENGTH),
  v.maxLength(128, PASSWORD_LENGTH),
);

const SIX_DIGITS = say({ en: "Enter the six digits from the email.", es: "Escribe los seis dígitos del correo." });
export const Code = v.pipe(
  v.string(SIX_DIGITS),
  v.maxLength(20, SIX_DIGITS),
  v.transform((typed) => typed.replace(/[\s-]/g, "")),
  v.regex(/^\d{6}$/, SIX_DIGITS),
);

export const Session = v.object({ token: v.string(), user: User });
export type Session = v.InferOutput<typeof Session>;

export const auth = group("auth", {
  requestCode: {
    summary: "Mail a six-digit code that signs up, signs in or resets a password",
    access: "anyone",
    kind: "write",
    input: v.object({ email: Email }),
    output: v.object({ delivery: v.picklist(["mail", "log"]) }),
  },
  signUp: {
    summary: "Create an account for the address that got the code",
    access: "anyone",
    kind: "write",
    input: v.object({
      email: Email,
      code: Code,
      password: v.optional(NewPassword),
      displayName: DisplayName,
      role: v.picklist(SIGN_UP_ROLES, CHOOSE_ONE),
      birthDate: CalendarDate,
    }),
    output: Session,
  },
  signIn: {
    summary: "Sign in with a password or a code",
    access: "anyone",
    kind: "write",
    input: v.pipe(
      v.object({
        email: Email,
        password: v.optional(v.pipe(v.string(), v.nonEmpty(REQUIRED), v.maxLength(128, PASSWORD_LENGTH))),
        code: v.optional(Code),
      }),
      v.forward(
        v.check(
          ({ password, code }) => (password === undefined) !== (code === undefined),
          say({ en: "Give either a password or a code.", es: "Indica una contraseña o un código." }),
        ),
        ["password"],
      ),
    ),
    output: Session,
  },
  resetPassword: {
    summary: "Set a new password with a code, and end every other session",
    access: "anyone",
    kind: "write",
    input: v.object({ email: Email, code: Code, password: NewPassword }),
    output: Session,
  },
  signOut: {
    summary: "End this session and its push notifications",
    access: ROLES,
    kind: "write",
    input: Nothing,
    output: Nothing,
  },
});
