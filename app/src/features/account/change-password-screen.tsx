import { setSession } from "../../api/session";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { keepLink } from "../../navigation/links";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { toast } from "../../ui/toast";
import { type CodeAnswer, CodeForm } from "../sign-in/code-form";
import { useStrings } from "./strings";

export function ChangePasswordScreen() {
  const t = useStrings();
  const { email, setUp } = useUser();
  const requestCode = useWrite("auth.requestCode");
  const reset = useWrite("auth.resetPassword");

  async function save({ code, password = "" }: CodeAnswer) {
    const session = await reset.mutateAsync({ email, code, password });
    // The new session starts the app afresh.
    if (setUp) keepLink("/account");
    await setSession(session);
    toast(t("passwordSaved"), { tone: "good" });
  }

  if (requestCode.data)
    return <CodeForm purpose="reset" email={email} delivery={requestCode.data.delivery} onSubmit={save} />;
  return (
    <Screen>
      <Notice icon="key-round" title={t("changePassword")} text={t("changePasswordText", { email })}>
        <Button label={t("sendCode")} busy={requestCode.isPending} onPress={() => requestCode.mutate({ email })} />
      </Notice>
      <Banner tone="bad" text={requestCode.error?.message} />
    </Screen>
  );
}
