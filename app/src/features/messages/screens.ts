import type { ScreenDeclaration } from "../../navigation/screen";
import { ThreadScreen } from "./thread-screen";

declare module "../../navigation/routes" {
  interface Routes {
    Thread: { id: string };
  }
}

export const messageScreens: ScreenDeclaration[] = [
  { name: "Thread", path: "thread/:id", title: { en: "Conversation", es: "Conversación" }, component: ThreadScreen },
];
