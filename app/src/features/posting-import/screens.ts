import type { ScreenDeclaration } from "../../navigation/screen";

export const postingImportScreens: ScreenDeclaration[] = [];
