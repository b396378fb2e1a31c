import { auth, birthDateRefusal } from "@local-job-map/core/contract/auth";
import { MINIMUM_AGE } from "@local-job-map/core/rules/age";
import { SIGN_UP_ROLES } from "@local-job-map/core/rules/roles";
import * as v from "valibot";
import { Button } from "../../ui/button";
import { ChoiceGroup } from "../../ui/choice-group";
import { DateField } from "../../ui/date-field";
import { Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { useAskForCode, useChallenge } from "./challenge";
import { FormTrouble, useRetryingForm } from "./retrying-form";
import { SignUpSteps } from "./sign-up-steps";
import { SiteLinks } from "./site-links";
import { useStrings } from "./strings";

const SignUpForm = v.pick(auth.signUp.input, ["role", "displayName", "birthDate", "email"]);
const ICONS = { seeker: "map-pin", employer: "store" } as const;

export function SignUpScreen() {
  const t = useStrings();
  const askForCode = useAskForCode();
  const [earlier] = useChallenge();
  const form = useRetryingForm(SignUpForm, {
    defaultValues: {
      role: "seeker",
      displayName: "",
      birthDate: "",
      email: earlier?.email ?? "",
      ...(earlier?.purpose === "sign-up" && earlier.profile),
    },
    async onSubmit({ email, ...profile }) {
      const refusal = birthDateRefusal(profile.role, profile.birthDate, Date.now());
      if (refusal) throw refusal;
      await askForCode({ purpose: "sign-up", email, profile });
    },
  });
  const roles = SIGN_UP_ROLES.map((role) => ({
    value: role,
    label: t(role),
    hint: t("minimumAge", { age: MINIMUM_AGE[role] }),
    icon: ICONS[role],
  }));

  const footer = (
    <>
      <FormTrouble form={form} />
      <Button label={t("sendCode")} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen gap={20} footer={footer}>
      <SignUpSteps signingUpAs={form.values.role} current={0} />
      <ChoiceGroup label={t("role")} layout="rows" options={roles} {...form.field("role")} />
      <TextField label={t("name")} kind="name" {...form.field("displayName")} />
      <DateField label={t("birthDate")} hint={t("birthDateHint")} {...form.field("birthDate")} />
      <TextField label={t("email")} kind="email" {...form.field("email")} />
      <Stack gap={0}>
        <Text variant="small" color="muted">
          {t("agreement")}
        </Text>
        <SiteLinks />
      </Stack>
    </Screen>
  );
}
