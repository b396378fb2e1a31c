import type { ScreenDeclaration } from "../../navigation/screen";
import { CodeScreen } from "./code-screen";
import { SignInScreen } from "./sign-in-screen";
import { SignUpScreen } from "./sign-up-screen";
import { WelcomeScreen } from "./welcome-screen";

declare module "../../navigation/routes" {
  interface Routes {
    Welcome: undefined;
    SignIn: undefined;
    SignUp: undefined;
    Code: undefined;
  }
}

export const signInScreens: ScreenDeclaration[] = [
  {
    name: "Welcome",
    path: "",
    title: { en: "Jobs near you", es: "Empleos cerca de ti" },
    component: WelcomeScreen,
    header: false,
  },
  { name: "SignIn", path: "sign-in", title: { en: "Sign in", es: "Iniciar sesión" }, component: SignInScreen },
  {
    name: "SignUp",
    path: "sign-up",
    title: { en: "Create an account", es: "Crear una cuenta" },
    component: SignUpScreen,
  },
  { name: "Code", path: "code", title: { en: "Enter your code", es: "Escribe tu código" }, component: CodeScreen },
];
