import { MessageText } from "@local-job-map/core/contract/applications";
import * as v from "valibot";
import { usePushOffer } from "../../api/push";
import { useStoredState } from "../../api/stored-state";
import { newId, useQueue } from "../../api/writes";
import { Banner } from "../../ui/banner";
import { useSchemaForm } from "../../ui/form";
import { IconButton } from "../../ui/icon-button";
import { sendOnEnter } from "../../ui/keys";
import { Row, Stack } from "../../ui/layout";
import { TextField } from "../../ui/text-field";
import { THREAD_READS } from "./queries";
import { useStrings } from "./strings";

const MessageForm = v.object({ body: MessageText });

export function Composer({ applicationId }: { applicationId: string }) {
  const t = useStrings();
  const queue = useQueue();
  const offerPush = usePushOffer();
  const [unsent, keep] = useStoredState(`message-${applicationId}`, "");
  const form = useSchemaForm(MessageForm, {
    defaultValues: { body: unsent },
    async onSubmit({ body }) {
      await queue.add(
        "messages.send",
        { id: newId(), applicationId, body },
        { refreshes: [...THREAD_READS], dependsOn: applicationId },
      );
      form.reset({ body: "" });
      keep(undefined);
      offerPush();
    },
  });
  const blank = form.values.body.trim() === "";
  function type(text: string) {
    form.set("body", text);
    keep(text || undefined);
  }
  return (
    <>
      <Banner tone="bad" text={form.error} />
      <Row align="end">
        <Stack grow {...sendOnEnter(() => blank || form.submit())}>
          <TextField
            label={t("write")}
            hideLabel
            placeholder={t("write")}
            lines={1}
            {...form.field("body")}
            onChange={type}
          />
        </Stack>
        <IconButton variant="primary" icon="send" label={t("send")} disabled={blank} onPress={form.submit} />
      </Row>
    </>
  );
}
