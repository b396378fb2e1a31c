import { fileTooLarge, type ImportRow, MAX_IMPORT_BYTES } from "@local-job-map/core/contract/posting-import";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { useWrite } from "../../api/writes";
import { useFormat } from "../../i18n/format";
import { useLanguage } from "../../i18n/language";
import { useGo } from "../../navigation/routes";
import { pickFile, saveFile } from "../../platform/files";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Stack } from "../../ui/layout";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { toast } from "../../ui/toast";
import { useStrings } from "./strings";
import { templateCsv } from "./template";

export function ImportScreen() {
  const t = useStrings();
  const go = useGo();
  const language = useLanguage();
  const firstLocation = useRead("business.get", {}).data?.business?.locations[0]?.name ?? "";
  const write = useWrite("postings.import", { refreshes: ["postings.mine", "postings.own"] });
  const [checked, setChecked] = useState<{ fileName: string; base64: string; rows: ImportRow[] }>();
  const [tooLarge, setTooLarge] = useState(false);

  function send(file: { fileName: string; base64: string }, dryRun: boolean) {
    const { fileName, base64 } = file;
    write.mutate(
      { fileName, base64, dryRun },
      {
        onSuccess({ rows, imported }) {
          if (!imported) return setChecked({ fileName, base64, rows });
          toast(t("done", { count: rows.length }), { tone: "good" });
          go.toTab("Postings");
        },
      },
    );
  }
  async function choose() {
    const file = await pickFile([".csv", ".xlsx"]);
    if (!file) return;
    setChecked(undefined);
    setTooLarge(file.size > MAX_IMPORT_BYTES);
    if (file.size <= MAX_IMPORT_BYTES) send({ fileName: file.name, base64: await file.base64() }, true);
  }

  const faulty = checked?.rows.filter(({ problems }) => problems.length > 0) ?? [];
  const ready = faulty.length === 0 ? checked : undefined;
  const footer = (
    <>
      <Banner tone="bad" text={tooLarge ? fileTooLarge.phrase[language] : write.error?.message} />
      {ready ? (
        <Button
          label={t("import", { count: ready.rows.length })}
          busy={write.isPending}
          onPress={() => send(ready, false)}
        />
      ) : (
        <Button icon="upload" label={t(checked ? "chooseAnother" : "choose")} busy={write.isPending} onPress={choose} />
      )}
    </>
  );
  if (!checked) {
    const download = () =>
      saveFile({ name: "postings.csv", type: "text/csv", content: templateCsv(language, firstLocation) });
    return (
      <Screen footer={footer}>
        <Notice
          icon="file-spreadsheet"
          title={t("intro")}
          text={`${t("how")} ${t("updates")}`}
          action={{ label: t("template"), onPress: download }}
        />
      </Screen>
    );
  }
  const header = (
    <Stack pad={16}>
      <Banner
        tone={ready ? "good" : "bad"}
        title={ready ? t("ready", { count: checked.rows.length }) : t("problems", { count: faulty.length })}
        text={ready ? checked.fileName : t("nothingImported")}
      >
        {ready && <Button compact variant="secondary" label={t("other")} onPress={choose} />}
      </Banner>
    </Stack>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <List
        items={ready?.rows ?? faulty}
        keyOf={({ line }) => String(line)}
        header={header}
        renderItem={(row) => <PreviewRow {...row} />}
      />
    </Screen>
  );
}

function PreviewRow({ line, posting, problems }: ImportRow) {
  const t = useStrings();
  const format = useFormat();
  if (!posting) {
    return (
      <ListRow title={t("row", { line })}>
        {problems.map(({ column, message }) => (
          <Text key={column} variant="small">
            <Text variant="label" color="bad">
              {column}:
            </Text>{" "}
            {message}
          </Text>
        ))}
      </ListRow>
    );
  }
  const { title, location, schedule, change, status, applyBy } = posting;
  return (
    <ListRow
      title={title}
      detail={[format.pay(posting), location, schedule].join(" · ")}
      trailing={<Tag label={t(change)} tone={change === "new" ? "accent" : "neutral"} />}
    >
      <Text variant="caption" color="muted">
        {[t("row", { line }), format.date(applyBy), ...(status === "pending" ? [t("toReview")] : [])].join(" · ")}
      </Text>
    </ListRow>
  );
}
