import { account } from "./account";
import { alerts } from "./alerts";
import { applications } from "./applications";
import { auth } from "./auth";
import { business, locations } from "./business";
import { geocode } from "./geocode";
import { home } from "./home";
import { interviews } from "./interviews";
import { jobs } from "./jobs";
import { messages } from "./messages";
import { postingImport } from "./posting-import";
import { postings } from "./postings";
import type { Procedure } from "./procedure";
import { reports } from "./reports";
import { reviews } from "./review";
import { saved } from "./saved";
import { demo, site } from "./site";

export const contract = {
  site,
  demo,
  auth,
  account,
  geocode,
  home,
  postings: { ...jobs, ...postings, ...postingImport },
  saved,
  alerts,
  business,
  locations,
  applications,
  messages,
  interviews,
  reviews,
  reports,
};
export type Contract = typeof contract;

export const procedures: Procedure[] = Object.values(contract).flatMap((group) => Object.values(group));
