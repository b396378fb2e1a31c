import type { Application } from "@local-job-map/core/contract/applications";
import { useMemo } from "react";
import type { QueuedWrite } from "../../api/queued-write";
import { usePages } from "../../api/reads";
import { useQueued } from "../../api/writes";
import { useFormat } from "../../i18n/format";
import { useRefreshOnFocus } from "../../navigation/refresh-on-focus";
import { useGo } from "../../navigation/routes";
import { Stack } from "../../ui/layout";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { StatusTags } from "./status-tags";
import { useStrings } from "./strings";
import { Unsent } from "./unsent";

type Preview = Pick<Application, "title" | "employerName">;
type Queued = QueuedWrite<"applications.create", Preview>;

export function MyApplicationsScreen() {
  const t = useStrings();
  const go = useGo();
  const format = useFormat();
  const read = usePages("applications.mine", {});
  const queued = useQueued<"applications.create", Preview>("applications.create", read);
  useRefreshOnFocus(read);

  const items = useMemo(() => {
    const unlisted = queued.filter(({ input }) => !read.items?.some(({ id }) => id === input.id)).reverse();
    return unlisted.length > 0 ? [...unlisted, ...(read.items ?? [])] : read.items;
  }, [queued, read.items]);

  return (
    <Screen scroll={false}>
      <List<Application | Queued>
        query={read}
        items={items}
        keyOf={(item) => ("key" in item ? item.key : item.id)}
        empty={{
          icon: "send",
          title: t("empty"),
          text: t("emptyText"),
          action: { label: t("browse"), onPress: () => go.toTab("Map") },
        }}
        renderItem={(item) =>
          "key" in item ? (
            <QueuedRow write={item} />
          ) : (
            <ListRow
              title={item.title}
              detail={`${item.employerName} · ${format.day(item.createdAt)}`}
              trailing={<StatusTags {...item} />}
              onPress={() => go.to("Thread", { id: item.id })}
            />
          )
        }
      />
    </Screen>
  );
}

function QueuedRow({ write }: { write: Queued }) {
  const t = useStrings();
  const failed = write.status === "failed";
  const tag = failed ? <Tag tone="bad" label={t("notSent")} /> : <Tag tone="warn" icon="clock" label={t("pending")} />;
  return (
    <ListRow title={write.preview?.title} detail={write.preview?.employerName} trailing={tag}>
      {failed && (
        <Stack gap={8} padY={8}>
          <Text selectable>{write.input.message}</Text>
          <Unsent write={write} />
        </Stack>
      )}
    </ListRow>
  );
}
