import type { Phrase } from "@local-job-map/core/rules/language";
import type { ComponentType } from "react";
import type { IconName } from "../ui/icon";
import type { Routes, TabRoutes } from "./routes";

interface Common {
  component: ComponentType;
  /** Such as "job/:id". Other params go in the query. */
  path: string;
  /** For the header, the tab and the browser's title. */
  title: Phrase;
  /** False for a screen that fills the window or draws its own top. */
  header?: boolean;
}

export interface PushedScreen extends Common {
  name: keyof Routes;
  /** Stands in for the tabs until the account is set up. */
  setup?: boolean;
}

export interface TabScreen extends Common {
  name: keyof TabRoutes;
  icon: IconName;
  /** A hook that gives the number on the tab's badge. */
  useBadge?: () => number | undefined;
}

export type ScreenDeclaration = PushedScreen | TabScreen;

export const isTab = (screen: ScreenDeclaration): screen is TabScreen => "icon" in screen;
