import { useFormat } from "../../i18n/format";
import { useRefreshOnFocus } from "../../navigation/refresh-on-focus";
import { useGo } from "../../navigation/routes";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { useStrings as useReportStrings } from "../reports/strings";
import { useOpenReports } from "./queries";
import { useStrings } from "./strings";

export function ReportsScreen() {
  const [t, reasons] = [useStrings(), useReportStrings()];
  const go = useGo();
  const format = useFormat();
  const read = useOpenReports();
  useRefreshOnFocus(read);
  return (
    <Screen scroll={false}>
      <List
        query={read}
        items={read.items}
        keyOf={({ id }) => id}
        empty={{ icon: "flag", title: t("reportsEmpty"), text: t("reportsEmptyText") }}
        renderItem={({ id, reason, title, employerName, applicationId, createdAt }) => (
          <ListRow
            title={reasons(reason)}
            detail={`${title} · ${employerName} · ${format.when(createdAt)}`}
            trailing={<Tag label={t(applicationId ? "conversation" : "posting")} />}
            onPress={() => go.to("Report", { id })}
          />
        )}
      />
    </Screen>
  );
}
