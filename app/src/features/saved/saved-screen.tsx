import { useFormat } from "../../i18n/format";
import { useGo } from "../../navigation/routes";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { SwipeRow } from "../../ui/swipe-row";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { toast } from "../../ui/toast";
import { useMarks, useSetSaved } from "./marks";
import { type SavedRow, useSavedJobs } from "./queries";
import { useStrings } from "./strings";

export function SavedScreen() {
  const t = useStrings();
  const go = useGo();
  const format = useFormat();
  const { rows, query } = useSavedJobs();
  const { applied } = useMarks();
  const setSaved = useSetSaved();

  async function remove(job: SavedRow) {
    await setSaved(job.postingId, false, job);
    // A closed job can't be saved again.
    toast(
      t("removed"),
      job.open ? { action: { label: t("undo"), onPress: () => setSaved(job.postingId, true, job) } } : {},
    );
  }
  const tags = ({ open, pending, postingId }: SavedRow) => (
    <>
      <Tag label={t(open ? "live" : "closed")} tone={open ? "good" : "neutral"} />
      {applied.has(postingId) && <Tag label={t("applied")} icon="check" />}
      {pending && <Tag label={t("pending")} tone="warn" icon="clock" />}
    </>
  );
  return (
    <Screen scroll={false}>
      <List
        query={query}
        items={rows}
        keyOf={({ postingId }) => postingId}
        empty={{
          icon: "bookmark",
          title: t("empty"),
          text: t("emptyText"),
          action: { label: t("browse"), onPress: () => go.toTab("Map") },
        }}
        renderItem={(job) => (
          <SwipeRow key={job.postingId} label={t("remove", { title: job.title })} onAction={() => remove(job)}>
            {(button) => (
              <ListRow action={button} trailing={tags(job)} onPress={() => go.to("Job", { id: job.postingId })}>
                <Text variant="heading" color={job.open ? "ink" : "muted"}>
                  {format.pay(job)}
                </Text>
                <Text>{job.title}</Text>
                <Text variant="small" color="muted">
                  {job.employerName} · {job.city}
                </Text>
              </ListRow>
            )}
          </SwipeRow>
        )}
      />
    </Screen>
  );
}
