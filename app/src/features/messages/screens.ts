import type { ScreenDeclaration } from "../../navigation/screen";

export const messageScreens: ScreenDeclaration[] = [];
