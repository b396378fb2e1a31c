import { expect, test } from "@jest/globals";
import { pathOfUrl } from "./links";
import { pathsFor } from "./paths";

const { stateOf } = pathsFor([
  { name: "Map", path: "map", icon: {} },
  { name: "Thread", path: "thread/:id" },
]);

test.each(["https://jobs.example.com/thread/7", "localjobmap://thread/7", "localjobmap:///thread/7#top"])(
  "%s opens the thread above the tabs",
  (url) => {
    expect(stateOf(pathOfUrl(url)).routes).toMatchObject([{ name: "Tabs" }, { name: "Thread", params: { id: "7" } }]);
  },
);

test.each(["/review", "/thread/%2", "/thread/7/more"])("%s opens nothing", (path) => {
  expect(stateOf(path)).toBeUndefined();
});
