import type { ScreenDeclaration } from "../../navigation/screen";

export const alertScreens: ScreenDeclaration[] = [];
