import type { JobText } from "@local-job-map/core/contract/job-text";
import { addressOf, factsOf, JOB_HEADINGS } from "@local-job-map/core/rules/job-wording";
import { useFormat } from "../../i18n/format";
import { useLanguage } from "../../i18n/language";
import { Icon } from "../../ui/icon";
import { Row, Stack } from "../../ui/layout";
import { Section } from "../../ui/section";
import { Tag } from "../../ui/tag";
import { Heading, Text } from "../../ui/text";

/** Job Detail, the editor's preview and the reviewer's screen all draw a job with these two. */
export function JobHeader({ job }: { job: JobText }) {
  const language = useLanguage();
  return (
    <Stack gap={12}>
      <Stack gap={4}>
        <Text variant="display">{useFormat().pay(job)}</Text>
        <Heading variant="title">{job.title}</Heading>
        <Text>{job.employerName}</Text>
        <Row align="start" gap={4}>
          <Icon name="map-pin" color="muted" />
          <Text variant="small" color="muted" grow>
            {addressOf(job, language)}
          </Text>
        </Row>
      </Stack>
      <Row wrap>
        {factsOf(job, language).map((fact) => (
          <Tag key={fact} label={fact} />
        ))}
      </Row>
    </Stack>
  );
}

export function JobSections({ job }: { job: JobText }) {
  const language = useLanguage();
  const texts = { ...job, applyBy: useFormat().date(job.applyBy) };
  return (Object.keys(JOB_HEADINGS) as (keyof typeof JOB_HEADINGS)[]).map(
    (key) =>
      texts[key] !== "" && (
        <Section key={key} title={JOB_HEADINGS[key][language]} gap={8}>
          <Text>{texts[key]}</Text>
        </Section>
      ),
  );
}
