import type { ScreenDeclaration } from "../../navigation/screen";

export const seekerApplicationScreens: ScreenDeclaration[] = [];

export const employerApplicationScreens: ScreenDeclaration[] = [];
