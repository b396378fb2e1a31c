import { business } from "@local-job-map/core/contract/business";
import { useState } from "react";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { useHeader } from "../../navigation/header";
import { useGo } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { useSchemaForm } from "../../ui/form";
import { FormFooter } from "../../ui/form-footer";
import { Screen } from "../../ui/screen";
import { TextField } from "../../ui/text-field";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";
import { useAddress } from "./use-address";
import { BUSINESS_READS, type Business, WithBusiness } from "./with-business";

const NameForm = business.rename.input;

export function BusinessScreen() {
  const [firstTime] = useState(!useUser().setUp);
  return firstTime ? <Setup /> : <WithBusiness>{(saved) => <Rename {...saved} />}</WithBusiness>;
}

function Setup() {
  const t = useStrings();
  const address = useAddress();
  const save = useWrite("business.save", { refreshes: [...BUSINESS_READS] });
  useHeader({ title: t("setupTitle") });
  const form = useSchemaForm(NameForm, {
    defaultValues: { businessName: "" },
    async onSubmit(name) {
      const pin = address.confirmed();
      if (pin) await save.mutateAsync({ ...name, ...pin });
    },
  });
  return (
    <Screen footer={<FormFooter form={form} label={t(address.place ? "confirm" : "next")} />}>
      <TextField label={t("name")} hint={t("nameHint")} {...form.field("businessName")} />
      {address.field}
    </Screen>
  );
}

function Rename({ businessName, trusted }: Business) {
  const t = useStrings();
  const go = useGo();
  const rename = useWrite("business.rename", { refreshes: [...BUSINESS_READS] });
  const form = useSchemaForm(NameForm, {
    defaultValues: { businessName },
    async onSubmit(name) {
      await rename.mutateAsync(name);
      toast(t("saved"), { tone: "good" });
      go.back();
    },
  });
  return (
    <Screen footer={<FormFooter form={form} label={t("save")} />}>
      <TextField label={t("name")} hint={t("nameHint")} {...form.field("businessName")} />
      {!trusted && <Banner tone="warn" text={t("renameReview")} />}
    </Screen>
  );
}
