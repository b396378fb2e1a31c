import { jobClosed } from "@local-job-map/core/contract/applications";
import type { JobDetail } from "@local-job-map/core/contract/jobs";
import { useMemo, useState } from "react";
import { useOnline } from "../../../api/connectivity";
import { usePhrase } from "../../../i18n/language";
import { useHeader } from "../../../navigation/header";
import { useGo, useParams } from "../../../navigation/routes";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { IconButton } from "../../../ui/icon-button";
import { Row } from "../../../ui/layout";
import { QueryWait } from "../../../ui/query-state";
import { Screen } from "../../../ui/screen";
import { Tag } from "../../../ui/tag";
import { JobHeader, JobSections } from "../../job-text/job-text";
import { useShareJob } from "../../job-text/share";
import { ReportSheet } from "../../reports/report-sheet";
import { useMarks, useSetSaved } from "../../saved/marks";
import { useStrings } from "../strings";
import { GettingThere } from "./getting-there";
import { useJob } from "./use-job";

export function JobDetailScreen() {
  const { job, query } = useJob(useParams("Job").id);
  if (job) return <Detail job={job} />;
  return (
    <Screen>
      <QueryWait query={query} shape="page" />
    </Screen>
  );
}

function Detail({ job }: { job: JobDetail }) {
  const t = useStrings();
  const go = useGo();
  const phrase = usePhrase();
  const [reporting, setReporting] = useState(false);
  const { id, title, open, applicationId } = job;
  useHeader({ action: useMemo(() => open && <ShareButton {...{ id, title }} />, [id, title, open]) });
  return (
    <Screen gap={24} footer={<ApplyBar job={job} />}>
      {!open && <Banner tone="warn" text={phrase(jobClosed.phrase)} />}
      <JobHeader job={job} />
      {applicationId && (
        <Button
          variant="secondary"
          icon="message-square"
          label={t("openThread")}
          onPress={() => go.to("Thread", { id: applicationId })}
        />
      )}
      <GettingThere job={job} />
      <JobSections job={job} />
      <Row>
        <Button variant="quiet" compact icon="flag" label={t("report")} onPress={() => setReporting(true)} />
      </Row>
      <ReportSheet about={{ postingId: id }} visible={reporting} onClose={() => setReporting(false)} />
    </Screen>
  );
}

function ShareButton(job: { id: string; title: string }) {
  const share = useShareJob();
  return <IconButton icon="share-2" label={useStrings()("share")} onPress={() => share(job)} />;
}

function ApplyBar({ job }: { job: JobDetail }) {
  const t = useStrings();
  const go = useGo();
  const marks = useMarks();
  const setSaved = useSetSaved();
  const online = useOnline();
  const { id, open } = job;
  const [saved, applied] = [marks.saved.has(id), job.applied || marks.applied.has(id)];
  return (
    <>
      {!online && marks.unsynced.has(id) && (
        <Row>
          <Tag tone="warn" icon="clock" label={t("waitingToSync")} />
        </Row>
      )}
      <Row>
        <Button
          variant="secondary"
          icon={saved ? "bookmark-check" : "bookmark"}
          label={t(saved ? "unsave" : "save")}
          onPress={() => setSaved(id, !saved, job)}
        />
        <Button
          grow
          label={t(applied ? "applied" : open ? "apply" : "closed")}
          disabled={applied || !open}
          onPress={() => go.to("Apply", { id })}
        />
      </Row>
    </>
  );
}
