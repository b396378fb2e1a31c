import type { ScreenDeclaration } from "../../navigation/screen";
import { EditorScreen } from "./editor/editor-screen";
import { PostingsScreen } from "./postings-screen";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Postings: undefined;
  }
  interface Routes {
    /** "new" starts a posting. */
    PostingEditor: { id: string };
  }
}

export const postingScreens: ScreenDeclaration[] = [
  {
    name: "Postings",
    path: "postings",
    title: { en: "Postings", es: "Anuncios" },
    component: PostingsScreen,
    icon: "briefcase",
  },
  {
    name: "PostingEditor",
    path: "postings/:id",
    title: { en: "Edit posting", es: "Editar anuncio" },
    component: EditorScreen,
  },
];
