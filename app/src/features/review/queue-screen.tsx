import { useFormat } from "../../i18n/format";
import { useRefreshOnFocus } from "../../navigation/refresh-on-focus";
import { useGo } from "../../navigation/routes";
import { Row } from "../../ui/layout";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { PostingStatusTag } from "../postings/status-tag";
import { useOpenReportCount, useReviewQueue } from "./queries";
import { useStrings } from "./strings";

export function QueueScreen() {
  const t = useStrings();
  const go = useGo();
  const format = useFormat();
  const read = useReviewQueue();
  const reports = useOpenReportCount() ?? 0;
  useRefreshOnFocus(read);
  return (
    <Screen scroll={false}>
      <List
        query={read}
        items={read.items}
        keyOf={({ postingId }) => postingId}
        header={
          reports > 0 && (
            <ListRow
              icon="flag"
              color="warn"
              title={t("openReports", { count: reports })}
              onPress={() => go.toTab("Reports")}
            />
          )
        }
        empty={{ icon: "circle-check", title: t("queueEmpty"), text: t("queueEmptyText") }}
        renderItem={(item) => (
          <ListRow
            title={item.title}
            detail={`${format.pay(item)} · ${item.employerName} · ${item.city}, ${item.state}`}
            trailing={
              <Text variant="caption" color="muted">
                {format.when(item.waitingSince ?? 0)}
              </Text>
            }
            onPress={() => go.to("Review", { id: item.postingId })}
          >
            <Row wrap gap={4} style={{ paddingTop: 4 }}>
              <PostingStatusTag status={item.status} />
              {item.signs.map((sign) => (
                <Tag key={sign} tone="bad" icon="triangle-alert" label={t(sign)} />
              ))}
            </Row>
          </ListRow>
        )}
      />
    </Screen>
  );
}
