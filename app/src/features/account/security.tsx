import { ActivityIndicator } from "react-native";
import { useScope } from "../../api/scope";
import { forgetAccount, signOut } from "../../api/sign-out";
import { useUser } from "../../api/user";
import { useUnsentCount, useWrite } from "../../api/writes";
import { useGo } from "../../navigation/routes";
import { saveFile } from "../../platform/files";
import { confirm } from "../../ui/confirm";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";

const FILE = { name: "local-job-map-account.json", type: "application/json" };

const complain = ({ message }: { message: string }) => toast(message, { tone: "bad" });

export function Security() {
  const t = useStrings();
  const go = useGo();
  const scope = useScope();
  const { role } = useUser();
  const unsent = useUnsentCount();
  const exportData = useWrite("account.export");
  const deleteAccount = useWrite("account.delete");

  function download() {
    const save = (data: unknown) =>
      saveFile({ ...FILE, content: JSON.stringify(data, null, 2) }).catch(() =>
        complain({ message: t("downloadFailed") }),
      );
    if (!exportData.isPending) exportData.mutate({}, { onSuccess: save, onError: complain });
  }

  async function leave() {
    const question = {
      title: t("unsent", { count: unsent }),
      text: t("unsentText"),
      confirmLabel: t("signOutAnyway"),
      cancelLabel: t("stay"),
    };
    if (unsent === 0 || (await confirm({ ...question, danger: true }))) await signOut(scope);
  }

  async function remove() {
    const question = { title: t("deleteTitle"), text: t(`${role}Loses`), confirmLabel: t("deleteConfirm") };
    if (!(await confirm({ ...question, danger: true }))) return;
    await deleteAccount.mutateAsync({}).then(async () => {
      await forgetAccount(scope);
      toast(t("deleted"));
    }, complain);
  }

  const spinner = (busy: boolean) => busy && <ActivityIndicator aria-hidden />;
  return (
    <Section title={t("security")} gap={0}>
      {role !== "reviewer" && (
        <ListRow icon="key-round" title={t("changePassword")} onPress={() => go.to("ChangePassword")} />
      )}
      <ListRow
        icon="download"
        title={t("download")}
        chevron={false}
        trailing={spinner(exportData.isPending)}
        onPress={download}
      />
      <ListRow icon="log-out" title={t("signOut")} chevron={false} onPress={leave} />
      <ListRow
        icon="trash-2"
        color="bad"
        title={t("delete")}
        chevron={false}
        trailing={spinner(deleteAccount.isPending)}
        onPress={remove}
      />
    </Section>
  );
}
