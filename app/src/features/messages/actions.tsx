import type { Thread } from "@local-job-map/core/contract/applications";
import { confirm } from "../../ui/confirm";
import type { IconName } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Sheet } from "../../ui/sheet";
import { toast } from "../../ui/toast";
import { ReportSheet } from "../reports/report-sheet";
import { DecisionSheet, OfferSheet } from "./employer-sheets";
import { useSides, useThreadWrite } from "./queries";
import { useStrings } from "./strings";

export type Open = "menu" | "offer" | "hired" | "declined" | "report" | undefined;

interface ActionsProps {
  thread: Thread;
  open: Open;
  setOpen(open: Open): void;
}

const SHOW_FAILURE = { onError: ({ message }: Error) => toast(message, { tone: "bad" }) };

/** The thread's menu, and the sheets that it leads to. */
export function ThreadActions({ thread, open, setOpen }: ActionsProps) {
  const t = useStrings();
  const { mine, otherName } = useSides(thread);
  const [withdrawal, blocking] = [useThreadWrite("applications.withdraw"), useThreadWrite("applications.block")];
  const { id, blockedByMe } = thread;
  const close = () => setOpen(undefined);

  async function withdraw() {
    close();
    const sure = await confirm({
      title: t("withdraw"),
      text: t("withdrawText"),
      confirmLabel: t("withdraw"),
      danger: true,
    });
    if (sure) withdrawal.mutate({ id }, SHOW_FAILURE);
  }
  async function toggleBlock() {
    close();
    const sure =
      blockedByMe ||
      (await confirm({
        title: t("blockTitle", { name: otherName }),
        text: t("blockText"),
        confirmLabel: t("block"),
        danger: true,
      }));
    if (sure) blocking.mutate({ id, blocked: !blockedByMe }, SHOW_FAILURE);
  }

  if (open === "offer") return <OfferSheet thread={thread} onClose={close} />;
  if (open === "hired" || open === "declined") return <DecisionSheet thread={thread} outcome={open} onClose={close} />;
  if (open === "report") return <ReportSheet visible about={{ applicationId: id }} onClose={close} />;

  const undecided = thread.status !== "closed";
  const deciding = undecided && mine === "employer";
  const row = (icon: IconName, title: string, onPress: () => void) => (
    <ListRow {...{ icon, title, onPress }} chevron={false} />
  );
  return (
    <Sheet visible={open === "menu"} title={otherName} onClose={close} gap={0}>
      {deciding &&
        thread.writable &&
        row("calendar", t(thread.interview ? "offerAgain" : "offer"), () => setOpen("offer"))}
      {deciding && row("badge-check", t("hire"), () => setOpen("hired"))}
      {deciding && row("x", t("decline"), () => setOpen("declined"))}
      {undecided && mine === "seeker" && row("rotate-ccw", t("withdraw"), withdraw)}
      {row("flag", t("report"), () => setOpen("report"))}
      {row("ban", t(blockedByMe ? "unblock" : "block"), toggleBlock)}
    </Sheet>
  );
}
