import { expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { storage } from "../platform/storage";
import { createCache, keepCacheStored, restoreCache, SINGLE } from "./cache";

const keyOf = (name) => [name, SINGLE, {}];
const info = { demo: false, mapStyleUrl: null };

test("a restart finds what was read, even if its refresh failed, but not an answer of an old shape", async () => {
  const before = createCache();
  const stop = keepCacheStored(before, "cache");
  before.setQueryData(keyOf("site.info"), info);
  before.setQueryData(keyOf("home.get"), { house: "an earlier release's field" });
  await before.prefetchQuery({
    queryKey: keyOf("site.info"),
    queryFn: () => Promise.reject({ status: 0 }),
    staleTime: 0,
  });
  await waitFor(async () => expect(await storage.read("cache")).toHaveLength(2), { timeout: 10_000 });
  stop();

  const after = createCache();
  await restoreCache(after, "cache");
  expect(after.getQueryState(keyOf("site.info"))).toMatchObject({ status: "success", data: info, isInvalidated: true });
  expect(after.getQueryData(keyOf("home.get"))).toBeUndefined();
});
