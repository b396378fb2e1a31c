import type { ScreenDeclaration } from "../../navigation/screen";
import { AccountScreen } from "./account-screen";
import { ChangePasswordScreen } from "./change-password-screen";

declare module "../../navigation/routes" {
  interface Routes {
    /** Account, for someone who has no tabs yet. */
    SetupAccount: undefined;
    ChangePassword: undefined;
  }
}

const account = { path: "account", title: { en: "Account", es: "Cuenta" }, component: AccountScreen };

export const accountScreens: ScreenDeclaration[] = [
  { ...account, name: "Account", icon: "user" },
  { ...account, name: "SetupAccount" },
  {
    name: "ChangePassword",
    path: "account/password",
    title: { en: "Password", es: "Contraseña" },
    component: ChangePasswordScreen,
  },
];
