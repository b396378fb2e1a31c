import type { ScreenDeclaration } from "../../navigation/screen";
import { AlertsScreen } from "./alerts-screen";

declare module "../../navigation/routes" {
  interface Routes {
    Alerts: undefined;
  }
}

export const alertScreens: ScreenDeclaration[] = [
  { name: "Alerts", path: "alerts", title: { en: "Job alerts", es: "Alertas de empleo" }, component: AlertsScreen },
];
