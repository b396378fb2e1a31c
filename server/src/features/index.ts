import type { Feature } from "../feature";
import { accountFeature } from "./account";
import { alertsFeature } from "./alerts";
import { applicationsFeature } from "./applications";
import { businessFeature } from "./business";
import { demoFeature } from "./demo";
import { geocodeFeature } from "./geocode";
import { homeFeature } from "./home";
import { interviewsFeature } from "./interviews";
import { jobsFeature } from "./jobs";
import { messagesFeature } from "./messages";
import { postingImportFeature } from "./posting-import";
import { postingsFeature } from "./postings";
import { publicJobsFeature } from "./public-jobs";
import { reviewFeature } from "./review";
import { savedFeature } from "./saved";
import { siteFeature } from "./site";

const productFeatures: Feature[] = [
  geocodeFeature,
  homeFeature,
  jobsFeature,
  savedFeature,
  alertsFeature,
  interviewsFeature,
  messagesFeature,
  applicationsFeature,
  reviewFeature,
  postingsFeature,
  postingImportFeature,
  businessFeature,
  publicJobsFeature,
  siteFeature,
  demoFeature,
];

export const features: Feature[] = [
  accountFeature(productFeatures.flatMap(({ personalData }) => personalData ?? [])),
  ...productFeatures,
];
