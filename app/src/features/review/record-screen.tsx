import type { StaffAction } from "@local-job-map/core/contract/review";
import { useState } from "react";
import { usePages } from "../../api/reads";
import { useRefreshOnFocus } from "../../navigation/refresh-on-focus";
import { useGo } from "../../navigation/routes";
import { List } from "../../ui/list";
import { Screen } from "../../ui/screen";
import { ActionRow } from "./action-row";
import { NOT_KEPT } from "./queries";
import { ReasonSheet, type Sanction } from "./reason-sheet";
import { useStrings } from "./strings";

export function RecordScreen() {
  const t = useStrings();
  const go = useGo();
  const [sanction, setSanction] = useState<Sanction>();
  const read = usePages("reviews.record", {}, NOT_KEPT);
  useRefreshOnFocus(read);

  function opener({ action, suspended, userId, postingId }: StaffAction) {
    if (action === "suspend" && suspended) return () => setSanction({ action: "restore", userId });
    return postingId ? () => go.to("Review", { id: postingId }) : undefined;
  }
  return (
    <Screen scroll={false}>
      <List
        query={read}
        items={read.items}
        keyOf={({ id }) => id}
        empty={{ icon: "history", title: t("recordEmpty") }}
        renderItem={(entry) => <ActionRow entry={entry} onPress={opener(entry)} />}
      />
      {sanction && <ReasonSheet sanction={sanction} onClose={() => setSanction(undefined)} />}
    </Screen>
  );
}
