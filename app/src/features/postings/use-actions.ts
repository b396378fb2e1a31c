import type { PostingRow } from "@local-job-map/core/contract/postings";
import { addDays, dateIn } from "@local-job-map/core/rules/calendar";
import { newId, useWrite } from "../../api/writes";
import { useFormat } from "../../i18n/format";
import { useGo } from "../../navigation/routes";
import { confirm } from "../../ui/confirm";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";

type Posting = Pick<PostingRow, "id" | "status" | "applyBy">;

const SOON_DAYS = 7;
export const POSTING_READS = ["postings.mine", "postings.own", "business.get"] as const;

export const endsSoon = ({ status, applyBy }: Posting): boolean =>
  status === "live" && applyBy <= addDays(dateIn("UTC", Date.now()), SOON_DAYS);

export function usePostingActions() {
  const t = useStrings();
  const go = useGo();
  const format = useFormat();
  const options = { refreshes: [...POSTING_READS] };
  const [closing, extending, reposting] = [
    useWrite("postings.close", { refreshes: [...POSTING_READS, "applications.forEmployer"] }),
    useWrite("postings.extend", options),
    useWrite("postings.repost", options),
  ];
  const onError = ({ message }: Error) => toast(message, { tone: "bad" });

  return {
    extend: ({ id }: Posting) =>
      extending
        .mutateAsync({ id })
        .then(({ applyBy }) => toast(t("extended", { date: format.date(applyBy) }), { tone: "good" }), onError),
    repost: ({ id }: Posting) =>
      reposting.mutateAsync({ id, newId: newId() }).then((draft) => go.to("PostingEditor", { id: draft.id }), onError),
    async close({ id, status }: Posting) {
      const [title, text] = status === "draft" ? [t("deleteDraft"), t("deleteText")] : [t("close"), t("closeText")];
      if (await confirm({ title, text, confirmLabel: title, danger: true })) closing.mutate({ id }, { onError });
    },
  };
}
