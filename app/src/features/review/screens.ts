import type { ScreenDeclaration } from "../../navigation/screen";

export const reviewScreens: ScreenDeclaration[] = [];
