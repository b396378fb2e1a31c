import type { ReactNode } from "react";
import { useOnline } from "../../api/connectivity";
import { useFormat } from "../../i18n/format";
import { useGo } from "../../navigation/routes";
import { Row, Stack } from "../../ui/layout";
import { Text } from "../../ui/text";
import { useFilters, useHome } from "./search/preferences";
import { useJobCount, useKeptJobs } from "./search/queries";
import { useStrings } from "./strings";

/** "42 jobs, within 10 mi", and anything that makes that less than the whole truth. */
export function ResultCount({ children }: { children?: ReactNode }) {
  const t = useStrings();
  const format = useFormat();
  const [filters] = useFilters();
  const { count, approximate } = useJobCount(filters);
  const [online, kept, home] = [useOnline(), useKeptJobs(), useHome()];
  const limit = filters.commute
    ? format.minutes(filters.commute.maxMinutes)
    : format.miles(filters.maxMiles ?? home?.radiusMiles ?? 0);
  return (
    <Stack gap={4}>
      <Row>
        <Stack gap={0} grow role="status">
          <Text variant="heading">
            {count === undefined ? "…" : t("jobs", { count, number: format.number(count) })}
          </Text>
          <Text variant="small" color="muted">
            {t("within", { limit })}
            {approximate && ` · ${t("approximateCommute")}`}
          </Text>
        </Stack>
        {children}
      </Row>
      {!online && kept && kept.items.length < kept.total && (
        <Text variant="small" color="warn">
          {t("partial", { kept: format.number(kept.items.length), total: format.number(kept.total) })}
        </Text>
      )}
    </Stack>
  );
}

/** The likeliest way out of an empty result. */
export function useNoMatchAction() {
  const t = useStrings();
  const go = useGo();
  const [filters, setFilters] = useFilters();
  return Object.keys(filters).length > 0
    ? { label: t("clearFilters"), onPress: () => setFilters(undefined) }
    : { label: t("widen"), onPress: () => go.to("HomeSetup") };
}
