import type { ScreenDeclaration } from "../../navigation/screen";

export const savedScreens: ScreenDeclaration[] = [];
