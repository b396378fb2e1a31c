import { SERVICE_AREAS } from "@local-job-map/core/rules/service-areas";
import { useFormat } from "../../../i18n/format";
import { usePhrase } from "../../../i18n/language";
import { useGo } from "../../../navigation/routes";
import { Button } from "../../../ui/button";
import { Icon } from "../../../ui/icon";
import { Row, Stack } from "../../../ui/layout";
import { Heading, Text } from "../../../ui/text";
import { AlertButton } from "../../alerts/alert-button";
import { useFilters } from "../search/preferences";
import { useStrings } from "../strings";

export function OutsidePanel({ count = 0, onShow }: { count?: number; onShow(): void }) {
  const t = useStrings();
  const go = useGo();
  const phrase = usePhrase();
  const number = useFormat().number(count);
  return (
    <Stack gap={12}>
      <Heading variant="title">{t("outside")}</Heading>
      <Text color="muted">{t("outsideText")}</Text>
      <Stack gap={8} role="list">
        {SERVICE_AREAS.map(({ id, name }) => (
          <Row key={id} role="listitem" align="start">
            <Icon name="map-pin" color="accent" />
            <Text grow>{phrase(name)}</Text>
          </Row>
        ))}
      </Stack>
      {count > 0 && <Button label={t("show", { count, number })} onPress={onShow} />}
      <Button variant="secondary" label={t("changeHome")} onPress={() => go.to("HomeSetup")} />
    </Stack>
  );
}

export function NoMatchPanel() {
  const t = useStrings();
  const go = useGo();
  const [filters, setFilters] = useFilters();
  return (
    <Stack gap={12} role="status">
      <Heading>{t("noMatch")}</Heading>
      <Row wrap>
        <Button grow compact variant="secondary" label={t("widen")} onPress={() => go.to("HomeSetup")} />
        {Object.keys(filters).length > 0 && (
          <Button grow compact label={t("clearFilters")} onPress={() => setFilters(undefined)} />
        )}
      </Row>
      <AlertButton filters={filters} />
    </Stack>
  );
}

export function FailurePanel({ message, onRetry }: { message: string; onRetry(): void }) {
  return (
    <Stack gap={12}>
      <Text role="alert">{message}</Text>
      <Button compact variant="secondary" label={useStrings()("retry")} onPress={onRetry} />
    </Stack>
  );
}
