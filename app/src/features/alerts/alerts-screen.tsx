import type { Filters } from "@local-job-map/core/rules/filters";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { useGo } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { IconButton } from "../../ui/icon-button";
import { Stack } from "../../ui/layout";
import { ListRow } from "../../ui/list-row";
import { QueryState } from "../../ui/query-state";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { useDescribeFilters } from "../jobs/filters/describe";
import { useFilters } from "../jobs/search/preferences";
import { useStrings } from "./strings";

export function AlertsScreen() {
  const t = useStrings();
  const go = useGo();
  const { mailOn } = useUser();
  const describe = useDescribeFilters();
  const [, setFilters] = useFilters();
  const read = useRead("alerts.list", {});
  const remove = useWrite("alerts.remove", { refreshes: ["alerts.list"] });

  function show(filters: Filters) {
    setFilters(filters);
    go.toTab("Map");
  }
  const empty = {
    icon: "bell",
    title: t("empty"),
    text: t("emptyText"),
    action: { label: t("setFilters"), onPress: () => go.to("Filters") },
  } as const;
  return (
    <Screen>
      <QueryState query={read} shape="rows" empty={{ ...empty, when: ({ items }) => items.length === 0 }}>
        {({ items }) => (
          <>
            <Text color="muted">{t("about")}</Text>
            {!mailOn && <Banner tone="warn" text={t("mailOff")} />}
            <Banner tone="bad" text={remove.error?.message} />
            <Stack gap={0}>
              {items.map(({ id, filters }) => {
                const search = Object.values(describe(filters)).filter(Boolean).join(" · ") || t("everything");
                const action = (
                  <IconButton icon="trash-2" label={t("remove", { search })} onPress={() => remove.mutate({ id })} />
                );
                return <ListRow key={id} icon="bell" title={search} action={action} onPress={() => show(filters)} />;
              })}
            </Stack>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
