import { DisplayName } from "@local-job-map/core/contract/account";
import { useState } from "react";
import * as v from "valibot";
import { updateUser } from "../../api/session";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useSchemaForm } from "../../ui/form";
import { IconButton } from "../../ui/icon-button";
import { Row, Stack } from "../../ui/layout";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { useStrings } from "./strings";

const NameForm = v.object({ displayName: DisplayName });

function NameSheet({ onClose }: { onClose(): void }) {
  const t = useStrings();
  const update = useWrite("account.update", { refreshes: ["account.get"] });
  const form = useSchemaForm(NameForm, {
    defaultValues: { displayName: useUser().displayName },
    async onSubmit(changes) {
      updateUser(await update.mutateAsync(changes));
      onClose();
    },
  });
  return (
    <Sheet
      title={t("editName")}
      onClose={onClose}
      footer={<Button label={t("save")} busy={form.busy} onPress={form.submit} />}
    >
      <TextField label={t("name")} kind="name" autoFocus {...form.field("displayName")} />
      <Banner tone="bad" text={form.error} />
    </Sheet>
  );
}

export function Profile() {
  const t = useStrings();
  const { displayName, email, role } = useUser();
  const [editing, setEditing] = useState(false);
  return (
    <Row align="start">
      <Stack gap={4} grow>
        <Text variant="label" color="accent">
          {t(role)}
        </Text>
        <Text variant="title">{displayName}</Text>
        <Text color="muted">{email}</Text>
      </Stack>
      <IconButton icon="pencil" variant="outlined" label={t("editName")} onPress={() => setEditing(true)} />
      {editing && <NameSheet onClose={() => setEditing(false)} />}
    </Row>
  );
}
