import { HOUR, MINUTE } from "@local-job-map/core/rules/calendar";
import type { Feature, PersonalData } from "../../feature";
import type { Services } from "../../services";
import { requestCode, resetPassword, signIn, signOut, signUp } from "./auth";
import { codeNotice, forgetExpiredCodes } from "./codes";
import { deleteAccount, exportAccount } from "./personal-data";
import { getAccount, registerDevice, updateAccount } from "./profile";

async function forgetExpiredSessions({ db, now }: Services): Promise<void> {
  await db.deleteFrom("sessions").where("expiresAt", "<=", now()).execute();
  await db.deleteFrom("rateLimits").where("resetsAt", "<=", now()).execute();
}

/** `stores` are the other features' personal data, which an export gathers and a deletion erases. */
export const accountFeature = (stores: PersonalData[]): Feature => ({
  handlers: [
    requestCode,
    signUp,
    signIn,
    resetPassword,
    signOut,
    getAccount,
    updateAccount,
    registerDevice,
    exportAccount(stores),
    deleteAccount(stores),
  ],
  notices: [codeNotice],
  tasks: [
    { name: "forget expired codes", everyMs: MINUTE, run: forgetExpiredCodes },
    { name: "forget expired sessions and limits", everyMs: HOUR, run: forgetExpiredSessions },
  ],
});
