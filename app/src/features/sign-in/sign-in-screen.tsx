import { auth } from "@local-job-map/core/contract/auth";
import { useRef } from "react";
import * as v from "valibot";
import { useSessionState } from "../../api/session";
import { useWrite } from "../../api/writes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { useAskForCode } from "./challenge";
import { useEnter } from "./enter";
import { FormTrouble, useRetryingForm } from "./retrying-form";
import { useStrings } from "./strings";

const SignInForm = v.object({ ...auth.requestCode.input.entries, password: v.string() });

type Way = "password" | "sign-in" | "reset";

export function SignInScreen() {
  const t = useStrings();
  const { expired } = useSessionState();
  const signIn = useWrite("auth.signIn");
  const askForCode = useAskForCode();
  const enter = useEnter();
  const way = useRef<Way>("password");

  const form = useRetryingForm(SignInForm, {
    defaultValues: { email: expired?.email ?? "", password: "" },
    async onSubmit({ email, password }) {
      if (way.current === "password") await enter(await signIn.mutateAsync({ email, password }));
      else await askForCode({ purpose: way.current, email });
    },
  });

  const by = (chosen: Way) => () => {
    way.current = chosen;
    form.submit();
  };
  const busy = (chosen: Way) => form.busy && way.current === chosen;

  return (
    <Screen>
      {expired && <Banner text={t("expired")} />}
      <TextField
        label={t("email")}
        kind="email"
        {...form.field("email")}
        onSubmit={by(form.values.password ? "password" : "sign-in")}
      />
      <TextField label={t("password")} kind="password" {...form.field("password")} onSubmit={by("password")} />
      <FormTrouble form={form} />
      <Button label={t("signIn")} busy={busy("password")} onPress={by("password")} />
      <Text color="muted" align="center">
        {t("or")}
      </Text>
      <Button label={t("sendCode")} variant="secondary" icon="mail" busy={busy("sign-in")} onPress={by("sign-in")} />
      <Row justify="center">
        <Button label={t("forgot")} variant="quiet" compact busy={busy("reset")} onPress={by("reset")} />
      </Row>
    </Screen>
  );
}
