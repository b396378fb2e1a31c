import type { ScreenDeclaration } from "../../navigation/screen";
import { HomeSetupScreen } from "./home-setup-screen";

declare module "../../navigation/routes" {
  interface Routes {
    HomeSetup: undefined;
  }
}

export const homeScreens: ScreenDeclaration[] = [
  {
    name: "HomeSetup",
    path: "home",
    title: { en: "Home and radius", es: "Casa y radio" },
    component: HomeSetupScreen,
    setup: true,
  },
];
