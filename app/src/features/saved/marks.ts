import type { JobText } from "@local-job-map/core/contract/job-text";
import { useEffect, useMemo } from "react";
import { useRead } from "../../api/reads";
import { useQueue, useQueued } from "../../api/writes";

/** The jobs that the seeker has saved or applied to, counting what is still queued. */
export function useMarks() {
  const read = useRead("saved.marks", {});
  const toggles = useQueued("saved.toggle", read);
  const applications = useQueued("applications.create", read);
  const queue = useQueue();

  // A refused save has been shown as a toast, and has no text to keep.
  useEffect(() => {
    for (const { key, status } of toggles) if (status === "failed") queue.discard(key);
  }, [toggles, queue]);

  return useMemo(() => {
    const [saved, applied, unsynced] = [new Set(read.data?.saved), new Set(read.data?.applied), new Set<string>()];
    for (const { input, status } of toggles) {
      if (status === "pending") unsynced.add(input.postingId);
      if (status !== "failed") saved[input.saved ? "add" : "delete"](input.postingId);
    }
    for (const { input, status } of applications) if (status !== "failed") applied.add(input.postingId);
    return { saved, applied, unsynced };
  }, [read.data, toggles, applications]);
}

export type Marks = ReturnType<typeof useMarks>;

export type SavedPreview = Pick<JobText, "title" | "employerName" | "city" | "payType" | "payMin" | "payMax"> & {
  open: boolean;
};

export function useSetSaved() {
  const queue = useQueue();
  return (
    postingId: string,
    saved: boolean,
    { title, employerName, city, payType, payMin, payMax, open }: SavedPreview,
  ) =>
    queue.add(
      "saved.toggle",
      { postingId, saved },
      {
        refreshes: ["saved.list", "saved.marks"],
        preview: { title, employerName, city, payType, payMin, payMax, open },
      },
    );
}
