import { Button } from "../../button";
import { Stack } from "../../layout";
import { Text } from "../../text";
import { useStrings } from "../strings";

export function CannotDraw({ onRetry }: { onRetry(): void }) {
  const t = useStrings();
  return (
    <Stack grow gap={4} pad={16} align="center" justify="center">
      <Text variant="small" color="muted" align="center">
        {t("cannotDraw")}
      </Text>
      <Button label={t("retry")} variant="quiet" compact onPress={onRetry} />
    </Stack>
  );
}
