import { accountScreens } from "../../features/account/screens";
import { employerApplicationScreens } from "../../features/applications/screens";
import { businessScreens } from "../../features/business/screens";
import { messageScreens } from "../../features/messages/screens";
import { postingImportScreens } from "../../features/posting-import/screens";
import { postingScreens } from "../../features/postings/screens";

/** Tabs stand in this order. */
export const screens = [
  ...postingScreens,
  ...employerApplicationScreens,
  ...businessScreens,
  ...accountScreens,
  ...postingImportScreens,
  ...messageScreens,
];
