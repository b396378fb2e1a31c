import { accountScreens } from "../../features/account/screens";
import { applicantScreens } from "../../features/applications/employer-screens";
import { businessScreens } from "../../features/business/screens";
import { messageScreens } from "../../features/messages/screens";
import { postingImportScreens } from "../../features/posting-import/screens";
import { postingScreens } from "../../features/postings/screens";

/** Tabs stand in this order. */
export const screens = [
  ...postingScreens,
  ...applicantScreens,
  ...businessScreens,
  ...accountScreens,
  ...postingImportScreens,
  ...messageScreens,
];
