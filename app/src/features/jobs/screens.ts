import type { ScreenDeclaration } from "../../navigation/screen";

export const jobScreens: ScreenDeclaration[] = [];
