import { accountScreens } from "../../features/account/screens";
import { alertScreens } from "../../features/alerts/screens";
import { applicationScreens } from "../../features/applications/screens";
import { homeScreens } from "../../features/home/screens";
import { jobScreens } from "../../features/jobs/screens";
import { messageScreens } from "../../features/messages/screens";
import { savedScreens } from "../../features/saved/screens";

/** Tabs stand in this order. */
export const screens = [
  ...jobScreens,
  ...savedScreens,
  ...applicationScreens,
  ...accountScreens,
  ...homeScreens,
  ...alertScreens,
  ...messageScreens,
];
