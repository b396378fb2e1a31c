import type { ScreenDeclaration } from "../../navigation/screen";

export const accountScreens: ScreenDeclaration[] = [];
