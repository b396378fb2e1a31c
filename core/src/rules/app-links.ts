/** Links under these paths open the phone app where it is installed. Public pages stay in the browser. */
export const APP_LINK_PREFIXES = [
  "/map",
  "/job/",
  "/thread/",
  "/applications",
  "/applicants",
  "/alerts",
  "/postings",
  "/review",
  "/account",
];
