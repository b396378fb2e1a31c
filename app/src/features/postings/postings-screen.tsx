import type { PostingRow } from "@local-job-map/core/contract/postings";
import type { PostingStatus } from "@local-job-map/core/rules/posting-status";
import { useMemo, useState } from "react";
import { usePages, useRead } from "../../api/reads";
import { useFormat } from "../../i18n/format";
import { useHeader } from "../../navigation/header";
import { useRefreshOnFocus } from "../../navigation/refresh-on-focus";
import { useGo } from "../../navigation/routes";
import { Button } from "../../ui/button";
import { FilterChips } from "../../ui/chip";
import { IconButton } from "../../ui/icon-button";
import { Row, Rule } from "../../ui/layout";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { KeepThreadsOffline } from "../applications/keep-offline";
import { PostingMenu } from "./posting-menu";
import { PostingStatusTag } from "./status-tag";
import { useStrings } from "./strings";

const STATUSES = ["live", "pending", "rejected", "draft", "closed"] as const;

export function PostingsScreen() {
  const t = useStrings();
  const go = useGo();
  const [status, setStatus] = useState<PostingStatus>();
  const [menuFor, setMenuFor] = useState<PostingRow>();
  const read = usePages("postings.mine", { status });
  const locations = useRead("business.get", {}).data?.business?.locations ?? [];
  useRefreshOnFocus(read);
  useHeader({
    action: useMemo(
      () => <IconButton icon="file-spreadsheet" label={t("import")} onPress={() => go.to("PostingImport")} />,
      [t, go],
    ),
  });

  const header = (status || Boolean(read.items?.length)) && (
    <>
      <FilterChips
        label={t("status")}
        all={t("all")}
        options={STATUSES.map((value) => ({ value, label: t(value) }))}
        value={status}
        onChange={setStatus}
      />
      <Rule heavy />
    </>
  );
  const placeOf = ({ locationId }: PostingRow) =>
    locations.length > 1 ? locations.find(({ id }) => id === locationId)?.name : undefined;
  return (
    <Screen
      scroll={false}
      footer={<Button icon="plus" label={t("new")} onPress={() => go.to("PostingEditor", { id: "new" })} />}
    >
      <List
        query={read}
        items={read.items}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(posting) => (
          <PostingListRow posting={posting} place={placeOf(posting)} onMenu={() => setMenuFor(posting)} />
        )}
        empty={
          status
            ? { icon: "search", title: t("noneMatch") }
            : {
                icon: "briefcase",
                title: t("empty"),
                text: t("emptyText"),
                action: { label: t("import"), onPress: () => go.to("PostingImport") },
              }
        }
      />
      <PostingMenu posting={menuFor} onClose={() => setMenuFor(undefined)} />
      <KeepThreadsOffline />
    </Screen>
  );
}

function PostingListRow({ posting, place, onMenu }: { posting: PostingRow; place?: string; onMenu(): void }) {
  const t = useStrings();
  const go = useGo();
  const format = useFormat();
  const { id, title, status, payMin, applyBy, applicants, newApplicants, rejectReason } = posting;
  const editable = status === "draft" || status === "rejected" || (applicants === 0 && status !== "closed");
  const detail = [
    payMin > 0 && format.pay(posting),
    place,
    status === "live" && t("until", { date: format.date(applyBy) }),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      {...{ title, detail }}
      action={<IconButton icon="ellipsis" label={t("actions", { title })} onPress={onMenu} />}
      onPress={() => go.to(editable ? "PostingEditor" : "PostingApplicants", { id })}
    >
      <Row wrap style={{ paddingTop: 4 }}>
        <PostingStatusTag {...posting} />
        {status !== "draft" && <Text variant="small">{t("applicants", { count: applicants })}</Text>}
        {newApplicants > 0 && <Tag tone="accent" label={t("newApplicants", { count: newApplicants })} />}
      </Row>
      {rejectReason && (
        <Text variant="small" color="bad" style={{ paddingTop: 4 }}>
          {t("reason", { reason: rejectReason })}
        </Text>
      )}
    </ListRow>
  );
}
