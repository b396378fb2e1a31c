import type { Message } from "@local-job-map/core/contract/messages";
import type { ReactNode } from "react";
import { useFormat } from "../../i18n/format";
import { Plate, Stack } from "../../ui/layout";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { useStrings } from "./strings";

interface BubbleProps {
  message: Pick<Message, "kind" | "body" | "sentAt">;
  author: string;
  own: boolean;
  /** In place of the time. */
  state?: string;
  children?: ReactNode;
}

export function Bubble({ message: { kind, body, sentAt }, author, own, state, children }: BubbleProps) {
  const t = useStrings();
  const format = useFormat();
  const text = body || (kind === "text" && t("erased"));
  return (
    <Stack
      gap={4}
      align={own ? "end" : "start"}
      style={{ maxWidth: "85%", alignSelf: own ? "flex-end" : "flex-start" }}
    >
      {kind !== "text" && (
        <Tag
          label={t(kind)}
          tone={kind === "hired" || kind === "interviewBooked" ? "good" : "neutral"}
          icon={kind.startsWith("interview") ? "calendar" : undefined}
        />
      )}
      {text && (
        <Plate fill={own ? "accentSoft" : "sunken"} style={{ maxWidth: "100%" }}>
          <Text selectable color={body ? "ink" : "muted"}>
            {text}
          </Text>
        </Plate>
      )}
      <Text variant="caption" color={state ? "warn" : "muted"}>
        {author} · {state ?? format.when(sentAt)}
      </Text>
      {children}
    </Stack>
  );
}
