import type { StaffAction } from "@local-job-map/core/contract/review";
import { useFormat } from "../../i18n/format";
import { ListRow } from "../../ui/list-row";
import { Text } from "../../ui/text";
import { useStrings } from "./strings";

export function ActionRow({ entry, onPress }: { entry: StaffAction; onPress?(): void }) {
  const t = useStrings();
  const { action, title, userName, reason, reviewerName, createdAt } = entry;
  return (
    <ListRow
      title={t(`${action}Done`)}
      detail={[title, userName || t("deleted")].filter(Boolean).join(" · ")}
      onPress={onPress}
    >
      {reason !== "" && <Text variant="small">{reason}</Text>}
      <Text variant="caption" color="muted">
        {useFormat().dateTime(createdAt)} · {t("by", { name: reviewerName || t("deleted") })}
      </Text>
    </ListRow>
  );
}
