import type { ScreenDeclaration } from "../../navigation/screen";
import { useOpenReportCount, useQueueCount } from "./queries";
import { QueueScreen } from "./queue-screen";
import { RecordScreen } from "./record-screen";
import { ReportScreen } from "./report-screen";
import { ReportsScreen } from "./reports-screen";
import { ReviewScreen } from "./review-screen";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Queue: undefined;
    Reports: undefined;
    Record: undefined;
  }
  interface Routes {
    Review: { id: string };
    Report: { id: string };
  }
}

export const reviewScreens: ScreenDeclaration[] = [
  {
    name: "Queue",
    path: "review",
    title: { en: "Queue", es: "Pendientes" },
    component: QueueScreen,
    icon: "inbox",
    useBadge: useQueueCount,
  },
  {
    name: "Reports",
    path: "reports",
    title: { en: "Reports", es: "Reportes" },
    component: ReportsScreen,
    icon: "flag",
    useBadge: useOpenReportCount,
  },
  { name: "Record", path: "record", title: { en: "Record", es: "Registro" }, component: RecordScreen, icon: "history" },
  { name: "Review", path: "review/:id", title: { en: "Review", es: "Revisión" }, component: ReviewScreen },
  { name: "Report", path: "reports/:id", title: { en: "Report", es: "Reporte" }, component: ReportScreen },
];
