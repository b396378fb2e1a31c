import type { ScreenDeclaration } from "../../navigation/screen";
import { ImportScreen } from "./import-screen";

declare module "../../navigation/routes" {
  interface Routes {
    PostingImport: undefined;
  }
}

export const postingImportScreens: ScreenDeclaration[] = [
  {
    name: "PostingImport",
    path: "import",
    title: { en: "Import postings", es: "Importar anuncios" },
    component: ImportScreen,
  },
];
