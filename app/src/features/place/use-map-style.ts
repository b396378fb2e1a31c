import { HOUR } from "@local-job-map/core/rules/calendar";
import { useRead } from "../../api/reads";
import { serverUrl } from "../../platform/server-url";
import { useTheme } from "../../ui/theme";

/** The basemap for a `JobMap`: the operator's, or else our own in the current colour scheme. */
export function useMapStyle(): string | undefined {
  const { dark } = useTheme();
  const { data, isPending } = useRead("site.info", {}, { staleTime: HOUR });
  if (isPending) return undefined;
  return data?.mapStyleUrl ?? `${serverUrl}/map/${dark ? "dark" : "light"}.json`;
}
