import type { ScreenDeclaration } from "../../navigation/screen";
import { ApplicantsScreen, PostingApplicantsScreen } from "./applicants-screen";
import { useUnreadCount } from "./queries";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Applicants: undefined;
  }
  interface Routes {
    PostingApplicants: { id: string };
  }
}

const title = { en: "Applicants", es: "Solicitantes" };

export const applicantScreens: ScreenDeclaration[] = [
  {
    name: "Applicants",
    path: "applicants",
    title,
    component: ApplicantsScreen,
    icon: "users",
    useBadge: useUnreadCount,
  },
  { name: "PostingApplicants", path: "postings/:id/applicants", title, component: PostingApplicantsScreen },
];
