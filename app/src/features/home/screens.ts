import type { ScreenDeclaration } from "../../navigation/screen";

export const homeScreens: ScreenDeclaration[] = [];
