import type { ScreenDeclaration } from "../../navigation/screen";
import { ApplyScreen } from "./apply-screen";
import { MyApplicationsScreen } from "./my-applications-screen";
import { useUnreadCount } from "./queries";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Applications: undefined;
  }
  interface Routes {
    Apply: { id: string };
  }
}

export const applicationScreens: ScreenDeclaration[] = [
  {
    name: "Applications",
    path: "applications",
    title: { en: "Applications", es: "Solicitudes" },
    component: MyApplicationsScreen,
    icon: "message-square",
    useBadge: useUnreadCount,
  },
  { name: "Apply", path: "job/:id/apply", title: { en: "Apply", es: "Solicitar" }, component: ApplyScreen },
];
