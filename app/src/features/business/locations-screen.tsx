import { addressOf } from "@local-job-map/core/rules/job-wording";
import { newId } from "../../api/writes";
import { useLanguage } from "../../i18n/language";
import { useGo } from "../../navigation/routes";
import { Button } from "../../ui/button";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { useStrings } from "./strings";
import { WithBusiness } from "./with-business";

export function LocationsScreen() {
  const t = useStrings();
  const go = useGo();
  const language = useLanguage();
  return (
    <WithBusiness>
      {({ locations }) => (
        <Screen
          scroll={false}
          footer={<Button icon="plus" label={t("add")} onPress={() => go.to("Location", { id: newId() })} />}
        >
          <List
            items={locations}
            keyOf={({ id }) => id}
            renderItem={(location) => (
              <ListRow
                icon="store"
                title={location.name}
                detail={addressOf(location, language)}
                trailing={!location.inServiceArea && <Tag tone="warn" label={t("notCovered")} />}
                onPress={() => go.to("Location", { id: location.id })}
              />
            )}
          />
        </Screen>
      )}
    </WithBusiness>
  );
}
