import type { ScreenDeclaration } from "../../navigation/screen";

export const businessScreens: ScreenDeclaration[] = [];
