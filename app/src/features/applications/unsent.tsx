import { useQueue } from "../../api/writes";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/layout";
import { Text } from "../../ui/text";
import { useStrings } from "./strings";

/** Why a queued write was refused, and what can be done with it. */
export function Unsent({ write: { key, error } }: { write: { key: string; error?: { message: string } } }) {
  const t = useStrings();
  const queue = useQueue();
  return (
    <Stack gap={8}>
      <Text variant="label" color="bad">
        {error?.message}
      </Text>
      <Row wrap>
        <Button compact variant="secondary" label={t("retry")} onPress={() => queue.retry(key)} />
        <Button compact variant="quiet" label={t("discard")} onPress={() => queue.discard(key)} />
      </Row>
    </Stack>
  );
}
