import type { ScreenDeclaration } from "../../navigation/screen";
import { SavedScreen } from "./saved-screen";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Saved: undefined;
  }
}

export const savedScreens: ScreenDeclaration[] = [
  { name: "Saved", path: "saved", title: { en: "Saved", es: "Guardados" }, component: SavedScreen, icon: "bookmark" },
];
