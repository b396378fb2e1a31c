import type { Feature } from "../../feature";
import { create } from "./create";
import { exportApplicants } from "./export";
import { forEmployer, forPosting, mine, unread } from "./lists";
import { threadNews } from "./notices";
import { block, decide, get, markViewed, withdraw } from "./one";
import { personalData } from "./personal-data";

export const applicationsFeature: Feature = {
  handlers: [create, mine, forPosting, forEmployer, exportApplicants, unread, get, markViewed, decide, withdraw, block],
  notices: [threadNews],
  personalData,
};
