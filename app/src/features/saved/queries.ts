import { useMemo } from "react";
import { usePages } from "../../api/reads";
import { useQueued } from "../../api/writes";
import type { SavedPreview } from "./marks";

export type SavedRow = SavedPreview & { postingId: string; pending?: boolean };

/** The server's list, with queued saves on top and queued removals taken out. */
export function useSavedJobs() {
  const query = usePages("saved.list", {});
  const toggles = useQueued<"saved.toggle", SavedPreview>("saved.toggle", query);
  const rows = useMemo(() => {
    let list: SavedRow[] | undefined = query.items;
    for (const { input, preview, status } of toggles) {
      if (status === "failed" || !preview) continue;
      const { postingId, saved } = input;
      const others = list?.filter((row) => row.postingId !== postingId);
      list = saved ? [{ ...preview, postingId, pending: status === "pending" }, ...(others ?? [])] : others;
    }
    return list;
  }, [query.items, toggles]);
  return { rows, query };
}
