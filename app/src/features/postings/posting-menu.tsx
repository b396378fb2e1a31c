import type { PostingRow } from "@local-job-map/core/contract/postings";
import { Linking } from "react-native";
import { useLanguage } from "../../i18n/language";
import { useGo } from "../../navigation/routes";
import type { IconName } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Sheet } from "../../ui/sheet";
import { publicPageOf, useShareJob } from "../job-text/share";
import { useStrings } from "./strings";
import { endsSoon, usePostingActions } from "./use-actions";

export function PostingMenu({ posting, onClose }: { posting: PostingRow | undefined; onClose(): void }) {
  const t = useStrings();
  const go = useGo();
  const language = useLanguage();
  const share = useShareJob();
  const actions = usePostingActions();
  if (!posting) return null;

  const { id, status, expired, title } = posting;
  const open = status === "live" && !expired;
  const row = (icon: IconName, label: string, act: () => unknown) => (
    <ListRow
      icon={icon}
      title={label}
      chevron={false}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} gap={0}>
      {status !== "draft" && row("users", t("seeApplicants"), () => go.to("PostingApplicants", { id }))}
      {status !== "closed" && row("pencil", t("edit"), () => go.to("PostingEditor", { id }))}
      {endsSoon(posting) && row("calendar", t("extend"), () => actions.extend(posting))}
      {open && row("share-2", t("share"), () => share(posting))}
      {open && row("printer", t("sheet"), () => Linking.openURL(`${publicPageOf(id)}/sheet?lang=${language}`))}
      {status !== "draft" && row("copy", t("repost"), () => actions.repost(posting))}
      {status !== "closed" &&
        row(status === "draft" ? "trash-2" : "x", t(status === "draft" ? "deleteDraft" : "close"), () =>
          actions.close(posting),
        )}
    </Sheet>
  );
}
