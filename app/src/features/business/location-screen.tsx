import { locations } from "@local-job-map/core/contract/business";
import { addressOf } from "@local-job-map/core/rules/job-wording";
import { useState } from "react";
import * as v from "valibot";
import { usePages } from "../../api/reads";
import { useWrite } from "../../api/writes";
import { useGo, useParams } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { confirm } from "../../ui/confirm";
import { useSchemaForm } from "../../ui/form";
import { FormFooter } from "../../ui/form-footer";
import { Screen } from "../../ui/screen";
import { TextField } from "../../ui/text-field";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";
import { useAddress } from "./use-address";
import { BUSINESS_READS, type Business, WithBusiness } from "./with-business";

const NameForm = v.pick(locations.save.input, ["name"]);

export function LocationScreen() {
  const { id } = useParams("Location");
  return <WithBusiness>{(business) => <LocationForm id={id} business={business} />}</WithBusiness>;
}

function LocationForm({ id, business }: { id: string; business: Business }) {
  const t = useStrings();
  const go = useGo();
  const [saved] = useState(business.locations.find((location) => location.id === id));
  const address = useAddress(saved && { ...saved, address: addressOf(saved, "en") });
  const save = useWrite("locations.save", { refreshes: [...BUSINESS_READS] });
  const retirement = useWrite("locations.retire", { refreshes: [...BUSINESS_READS] });
  const moving = saved && address.place && (address.place.lat !== saved.lat || address.place.lng !== saved.lng);

  const form = useSchemaForm(NameForm, {
    defaultValues: { name: saved?.name ?? "" },
    async onSubmit({ name }) {
      const pin = address.confirmed();
      if (!pin) return;
      const count = (await save.mutateAsync({ id, name, ...pin })).movedPostings.length;
      toast(count > 0 ? t("moved", { count }) : t("saved"), { tone: "good" });
      go.back();
    },
  });
  async function retire() {
    if (!(await confirm({ title: t("retire"), text: t("retireText"), confirmLabel: t("retire"), danger: true })))
      return;
    retirement.mutate({ id }, { onSuccess: go.back, onError: ({ message }) => toast(message, { tone: "bad" }) });
  }
  return (
    <Screen footer={<FormFooter form={form} label={t(address.place ? "save" : "next")} />}>
      <TextField label={t("locationName")} hint={t("locationHint")} {...form.field("name")} />
      {address.field}
      {moving && <MovingPostings locationId={id} trusted={business.trusted} />}
      {saved && business.locations.length > 1 && (
        <Button variant="danger" label={t("retire")} busy={retirement.isPending} onPress={retire} />
      )}
    </Screen>
  );
}

function MovingPostings({ locationId, trusted }: { locationId: string; trusted: boolean }) {
  const t = useStrings();
  const { items = [], hasNextPage } = usePages("postings.mine", { locationId }, { keep: false });
  const titles = items.filter(({ status }) => status !== "closed").map(({ title }) => title);
  if (titles.length === 0) return null;
  const list = [...titles, ...(hasNextPage ? [t("andMore")] : [])].join(", ");
  return <Banner tone="warn" title={t("moveTitle")} text={trusted ? list : `${list}. ${t("moveReview")}`} />;
}
