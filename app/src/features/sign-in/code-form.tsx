import { auth, Code, NewPassword } from "@local-job-map/core/contract/auth";
import type { ReactNode } from "react";
import * as v from "valibot";
import { useWrite } from "../../api/writes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { toast } from "../../ui/toast";
import type { Challenge } from "./challenge";
import { FormTrouble, useRetryingForm } from "./retrying-form";
import { useStrings } from "./strings";

export interface CodeAnswer {
  code: string;
  password?: string;
}

const SCHEMAS: Record<Challenge["purpose"], v.GenericSchema<CodeAnswer>> = {
  "sign-in": v.object({ code: Code }),
  "sign-up": v.object({ code: Code, password: v.optional(NewPassword) }),
  reset: v.omit(auth.resetPassword.input, ["email"]),
};

const SUBMIT_LABELS = { "sign-in": "signIn", "sign-up": "finishSignUp", reset: "savePassword" } as const;

interface CodeFormProps extends Pick<Challenge, "purpose" | "email" | "delivery"> {
  onSubmit(answer: CodeAnswer): Promise<void>;
  above?: ReactNode;
  /** A way on from a refusal, under its message. */
  remedy?: ReactNode;
}

/** Takes a mailed code, and the password that goes with it. */
export function CodeForm({ purpose, email, delivery, onSubmit, above, remedy }: CodeFormProps) {
  const t = useStrings();
  const resend = useWrite("auth.requestCode");
  const form = useRetryingForm(SCHEMAS[purpose], { defaultValues: { code: "" }, onSubmit });

  function sendAgain() {
    resend.mutate(
      { email },
      {
        onSuccess() {
          form.reset({ ...form.values, code: "" });
          toast(t("resent"), { tone: "good" });
        },
      },
    );
  }

  return (
    <Screen gap={20}>
      {above}
      {delivery === "log" ? (
        <Banner title={t("inLogTitle")} text={t("inLogText", { email })} />
      ) : (
        <Text>{t("sentTo", { email })}</Text>
      )}
      <TextField label={t("code")} kind="code" autoFocus {...form.field("code")} />
      {purpose !== "sign-in" && (
        <TextField
          label={t(purpose === "reset" ? "newPassword" : "password")}
          hint={t(purpose === "reset" ? "newPasswordHint" : "optionalPasswordHint")}
          kind="new-password"
          {...form.field("password", { optional: purpose === "sign-up" })}
        />
      )}
      <FormTrouble form={form} />
      {remedy}
      <Stack gap={8}>
        <Button label={t(SUBMIT_LABELS[purpose])} busy={form.busy} onPress={form.submit} />
        <Row justify="center">
          <Button label={t("resend")} variant="quiet" compact busy={resend.isPending} onPress={sendAgain} />
        </Row>
        <Banner tone="bad" text={resend.error?.message} />
      </Stack>
    </Screen>
  );
}
