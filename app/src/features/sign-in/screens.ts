import type { ScreenDeclaration } from "../../navigation/screen";

export const signInScreens: ScreenDeclaration[] = [];
