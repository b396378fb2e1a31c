import { useRead } from "../../api/reads";
import { useFormat } from "../../i18n/format";
import { useGo } from "../../navigation/routes";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { useStrings } from "./strings";

export function SeekerLinks() {
  const t = useStrings();
  const go = useGo();
  const format = useFormat();
  const home = useRead("home.get", {}).data?.home;
  const detail = home
    ? t("homeDetail", {
        place: [home.street, home.city].filter(Boolean).join(", "),
        miles: format.miles(home.radiusMiles),
      })
    : undefined;
  return (
    <Section title={t("search")} gap={0}>
      <ListRow icon="house" title={t("home")} detail={detail} onPress={() => go.to("HomeSetup")} />
      <ListRow icon="bell" title={t("alerts")} detail={t("alertsDetail")} onPress={() => go.to("Alerts")} />
    </Section>
  );
}

export function EmployerLinks() {
  const t = useStrings();
  const go = useGo();
  return (
    <Section title={t("business")} gap={0}>
      <ListRow icon="store" title={t("businessName")} onPress={() => go.to("BusinessSetup")} />
    </Section>
  );
}
