import type { User } from "@local-job-map/core/contract/account";
import { createContext, use } from "react";

export const UserContext = createContext<User | null>(null);

/** The signed-in account. A write that changes it, such as a first home, refreshes "account.get". */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("Only signed-in screens have a user.");
  return user;
}
