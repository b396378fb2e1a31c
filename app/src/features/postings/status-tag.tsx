import type { PostingStatus } from "@local-job-map/core/rules/posting-status";
import { Tag } from "../../ui/tag";
import type { Tone } from "../../ui/tokens";
import { useStrings } from "./strings";

const TONES: Record<PostingStatus | "removed" | "expired", Tone> = {
  draft: "neutral",
  pending: "warn",
  live: "good",
  rejected: "bad",
  closed: "neutral",
  removed: "bad",
  expired: "warn",
};

export function PostingStatusTag({
  status,
  expired,
  rejectReason,
}: {
  status: PostingStatus;
  expired?: boolean;
  rejectReason?: string | null;
}) {
  const state = expired ? "expired" : status === "closed" && rejectReason ? "removed" : status;
  return <Tag label={useStrings()(state)} tone={TONES[state]} />;
}
