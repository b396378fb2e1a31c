import type { ScreenDeclaration } from "../../navigation/screen";

export const postingScreens: ScreenDeclaration[] = [];
