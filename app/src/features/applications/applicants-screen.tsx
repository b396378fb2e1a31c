import type { Applicant } from "@local-job-map/core/contract/applications";
import {
  APPLICATION_STATUSES,
  type ApplicationStatus,
  STATUS_NAMES,
} from "@local-job-map/core/rules/application-status";
import { useEffect, useState } from "react";
import { usePushOffer } from "../../api/push";
import { usePages, useRead } from "../../api/reads";
import { useWrite } from "../../api/writes";
import { useFormat } from "../../i18n/format";
import { usePhrase } from "../../i18n/language";
import { useRefreshOnFocus } from "../../navigation/refresh-on-focus";
import { useGo, useParams } from "../../navigation/routes";
import { saveFile } from "../../platform/files";
import { Button } from "../../ui/button";
import { FilterChips } from "../../ui/chip";
import { Rule, Stack } from "../../ui/layout";
import { List } from "../../ui/list";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Select } from "../../ui/select";
import { Heading, Text } from "../../ui/text";
import { toast } from "../../ui/toast";
import { StatusTags } from "./status-tags";
import { useStrings } from "./strings";

export function PostingApplicantsScreen() {
  const { id } = useParams("PostingApplicants");
  return <ApplicantsScreen postingId={id} title={useRead("postings.own", { id }).data?.title} />;
}

export function ApplicantsScreen({ postingId, title }: { postingId?: string; title?: string }) {
  const t = useStrings();
  const phrase = usePhrase();
  const [status, setStatus] = useState<ApplicationStatus>();
  const [locationId, setLocationId] = useState<string>();
  const locations = useRead("business.get", {}).data?.business?.locations ?? [];
  const filters = { postingId, locationId, status };
  const read = usePages("applications.forEmployer", filters);
  const exporting = useWrite("applications.export");
  const offerPush = usePushOffer();
  useEffect(offerPush, [offerPush]);
  useRefreshOnFocus(read);

  const exportCsv = () =>
    exporting.mutate(filters, {
      onSuccess: ({ csv }) => saveFile({ name: "applicants.csv", type: "text/csv", content: csv }),
      onError: ({ message }) => toast(message, { tone: "bad" }),
    });
  function showAll() {
    setStatus(undefined);
    setLocationId(undefined);
  }

  const header = (
    <Stack gap={0} style={{ paddingTop: 8 }}>
      <Stack padX={16}>
        {title && <Heading>{title}</Heading>}
        {!postingId && locations.length > 1 && (
          <Select
            label={t("location")}
            hideLabel
            options={[
              { value: "", label: t("allLocations") },
              ...locations.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={locationId ?? ""}
            onChange={(id) => setLocationId(id || undefined)}
          />
        )}
      </Stack>
      <FilterChips
        label={t("status")}
        all={t("all")}
        options={APPLICATION_STATUSES.map((value) => ({
          value,
          label: value === "sent" ? t("new") : phrase(STATUS_NAMES[value]),
        }))}
        value={status}
        onChange={setStatus}
      />
      <Rule heavy />
    </Stack>
  );
  const footer = read.items?.length ? (
    <Stack pad={16} align="center">
      <Button variant="secondary" icon="download" label={t("export")} busy={exporting.isPending} onPress={exportCsv} />
    </Stack>
  ) : undefined;
  const locationName = ({ locationId: id }: Applicant) =>
    locations.length > 1 ? locations.find((place) => place.id === id)?.name : undefined;
  return (
    <Screen scroll={false}>
      <List
        query={read}
        items={read.items}
        keyOf={({ id }) => id}
        {...{ header, footer }}
        renderItem={(applicant) => (
          <ApplicantRow applicant={applicant} job={postingId ? [] : [applicant.title, locationName(applicant)]} />
        )}
        empty={
          status || locationId
            ? { icon: "search", title: t("noneMatch"), action: { label: t("showAll"), onPress: showAll } }
            : { icon: "users", title: t("noApplicants"), text: t("noApplicantsText") }
        }
      />
    </Screen>
  );
}

function ApplicantRow({ applicant, job }: { applicant: Applicant; job: (string | undefined)[] }) {
  const t = useStrings();
  const go = useGo();
  const { id, seekerName, seekerCity, seekerZip, message, createdAt } = applicant;
  const trailing = (
    <>
      <StatusTags {...applicant} forEmployer />
      <Text variant="caption" color="muted">
        {useFormat().when(createdAt)}
      </Text>
    </>
  );
  const detail = [`${seekerCity} ${seekerZip}`.trim(), ...job].filter(Boolean).join(" · ");
  return (
    <ListRow
      title={seekerName || t("deleted")}
      detail={detail}
      trailing={trailing}
      onPress={() => go.to("Thread", { id })}
    >
      <Text variant="small" numberOfLines={2}>
        {message}
      </Text>
    </ListRow>
  );
}
