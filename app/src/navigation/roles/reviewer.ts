import { accountScreens } from "../../features/account/screens";
import { reviewScreens } from "../../features/review/screens";

/** Tabs stand in this order. */
export const screens = [...reviewScreens, ...accountScreens];
