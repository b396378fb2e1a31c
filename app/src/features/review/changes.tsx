import type { JobText } from "@local-job-map/core/contract/job-text";
import { addressOf, factsOf, JOB_HEADINGS } from "@local-job-map/core/rules/job-wording";
import { useFormat } from "../../i18n/format";
import { useLanguage } from "../../i18n/language";
import { Plate, Stack } from "../../ui/layout";
import { Section } from "../../ui/section";
import { Heading, Text } from "../../ui/text";
import { useStrings } from "./strings";

/** Each part of a posting that reads differently than it did when it was last live. */
export function Changes({ before, after }: { before: JobText; after: JobText }) {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const parts: [string, (job: JobText) => string][] = [
    [t("title"), (job) => job.title],
    [t("employerName"), (job) => job.employerName],
    [t("payLine"), format.pay],
    [t("place"), (job) => `${addressOf(job, language)} (${job.lat.toFixed(4)}, ${job.lng.toFixed(4)})`],
    [t("terms"), (job) => factsOf(job, language).join(", ")],
    ...Object.entries(JOB_HEADINGS).map(([key, name]): (typeof parts)[number] => [
      name[language],
      (job) => job[key as keyof typeof JOB_HEADINGS],
    ]),
  ];
  const changed = parts.filter(([, read]) => read(before) !== read(after));
  return (
    <Section title={t("changed")} hint={changed.length === 0 ? t("unchanged") : undefined}>
      {changed.map(([name, read]) => (
        <Stack key={name} gap={4}>
          <Heading level={3}>{name}</Heading>
          <Plate pad={8}>
            <Text variant="small" color="muted">
              {t("before")}: {read(before) || "—"}
            </Text>
          </Plate>
          <Plate pad={8} fill="warnSoft">
            <Text variant="small">
              {t("after")}: {read(after) || "—"}
            </Text>
          </Plate>
        </Stack>
      ))}
    </Section>
  );
}
