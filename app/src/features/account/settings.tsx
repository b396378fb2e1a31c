import { LANGUAGES } from "@local-job-map/core/rules/language";
import { Linking } from "react-native";
import { useAskForPush, usePushPermission } from "../../api/push";
import { updateUser } from "../../api/session";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { chooseLanguage, LANGUAGE_NAMES } from "../../i18n/choice";
import { useLanguage } from "../../i18n/language";
import { ChoiceGroup } from "../../ui/choice-group";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Switch } from "../../ui/switch";
import { useStrings } from "./strings";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Once a person has answered the system's question, only its settings can change the answer. */
function PushRow() {
  const t = useStrings();
  const permission = usePushPermission();
  const ask = useAskForPush();
  if (!permission || permission === "unsupported") return null;
  return (
    <ListRow
      title={t("push")}
      detail={t(permission === "granted" ? "on" : "off")}
      onPress={permission === "unasked" ? ask : () => Linking.openSettings()}
    />
  );
}

export function Settings() {
  const t = useStrings();
  const { role, mailOn } = useUser();
  const update = useWrite("account.update", { refreshes: ["account.get"] });
  return (
    <Section title={t("settings")}>
      <ChoiceGroup
        label={t("language")}
        layout="segments"
        options={LANGUAGE_OPTIONS}
        value={useLanguage()}
        onChange={chooseLanguage}
      />
      <Switch
        label={t("mail")}
        hint={t("mailHint")}
        value={update.isPending ? update.variables.mailOn : mailOn}
        error={update.error?.message}
        onChange={(on) => update.mutate({ mailOn: on }, { onSuccess: updateUser })}
      />
      {role !== "reviewer" && <PushRow />}
    </Section>
  );
}
