import type { Filters } from "@local-job-map/core/rules/filters";
import { useFormat } from "../../../i18n/format";
import { Button } from "../../../ui/button";
import { useJobCount } from "../search/queries";
import { useStrings } from "../strings";

export function ShowButton({ filters, onPress }: { filters: Filters; onPress(): void }) {
  const t = useStrings();
  const format = useFormat();
  const { count } = useJobCount(filters);
  return (
    <Button
      grow
      label={count === undefined ? t("showJobs") : t("show", { count, number: format.number(count) })}
      onPress={onPress}
    />
  );
}
