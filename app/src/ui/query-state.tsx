import { ApiError } from "@local-job-map/core/client";
import type { ReactNode } from "react";
import { Notice, type NoticeProps } from "./notice";
import { Skeleton, type SkeletonProps } from "./skeleton";
import { useKitText } from "./strings";

/** The part of a TanStack Query result that says why it has no data. */
export interface QueryStatus {
  error: Error | null;
  fetchStatus: "fetching" | "paused" | "idle";
  refetch(): unknown;
}

interface QueryStateProps<Data> extends SkeletonProps {
  query: QueryStatus & { data: Data | undefined };
  /** Shown in place of the children for data that passes `when`. */
  empty?: NoticeProps & { when(data: Data): boolean };
  children(data: Data): ReactNode;
}

/** Draws a query's data, or its loading, empty, error or offline state. Stored data outlasts a failed refresh. */
export function QueryState<Data>({ query, empty, children, shape = "page", ...skeleton }: QueryStateProps<Data>) {
  if (query.data === undefined) return <QueryWait query={query} shape={shape} {...skeleton} />;
  return empty?.when(query.data) ? <Notice {...empty} /> : children(query.data);
}

export function QueryWait({
  query: { error, fetchStatus, refetch },
  ...skeleton
}: SkeletonProps & { query: QueryStatus }) {
  const t = useKitText();
  const retry = { label: t("retry"), onPress: refetch };
  if (fetchStatus === "fetching" || (fetchStatus === "idle" && !error)) return <Skeleton {...skeleton} />;
  if (!(error instanceof ApiError) || error.status === 0) {
    return <Notice broken icon="wifi-off" title={t("offlineTitle")} text={t("offlineText")} action={retry} />;
  }
  if (error.status === 404) return <Notice broken icon="search" title={t("missingTitle")} text={error.message} />;
  return <Notice broken icon="triangle-alert" title={t("errorTitle")} text={error.message} action={retry} />;
}
