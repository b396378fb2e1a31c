import type { Dossier } from "@local-job-map/core/contract/review";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { useGo, useParams } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { QueryWait } from "../../ui/query-state";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { toast } from "../../ui/toast";
import { JobHeader, JobSections } from "../job-text/job-text";
import { PostingStatusTag } from "../postings/status-tag";
import { Changes } from "./changes";
import { EmployerDetails } from "./employer-details";
import { NOT_KEPT, useStaffWrite } from "./queries";
import { ReasonSheet, type Sanction } from "./reason-sheet";
import { useStrings } from "./strings";

export function ReviewScreen() {
  // The text must not change under a reviewer who has read it. A stale decision is refused, and reads it again.
  const read = useRead("reviews.get", { postingId: useParams("Review").id }, { ...NOT_KEPT, once: true });
  if (read.data) return <Review dossier={read.data} />;
  return (
    <Screen>
      <QueryWait query={read} shape="page" />
    </Screen>
  );
}

function Review({ dossier }: { dossier: Dossier }) {
  const t = useStrings();
  const go = useGo();
  const [sanction, setSanction] = useState<Sanction>();
  const decide = useStaffWrite("reviews.decide");
  const { postingId, version, status, signs, text, lastLive, waitingSince, employer } = dossier;
  const { userId } = employer;

  function approve() {
    decide.mutate(
      { postingId, version, decision: "approve" },
      {
        onSuccess() {
          toast(t("approveDone"), { tone: "good" });
          go.back();
        },
      },
    );
  }
  const footer = (waitingSince !== null || decide.error) && (
    <>
      <Banner tone="bad" text={decide.error?.message} />
      {waitingSince !== null && (
        <Row>
          <Button
            variant="secondary"
            label={t("reject")}
            onPress={() => setSanction({ action: "reject", postingId, version })}
          />
          <Button grow label={t("approve")} busy={decide.isPending} onPress={approve} />
        </Row>
      )}
    </>
  );
  const offer = (next: Sanction) => (
    <Button variant="danger" label={t(next.action)} onPress={() => setSanction(next)} />
  );
  return (
    <Screen footer={footer} gap={24}>
      <Row>
        <PostingStatusTag status={status} />
      </Row>
      {signs.length > 0 && (
        <Banner
          tone="bad"
          title={t("signs")}
          text={[...signs.map((sign) => `${t(sign)}.`), ...(status === "live" ? [t("alreadyLive")] : [])].join(" ")}
        />
      )}
      <JobHeader job={text} />
      {lastLive && status === "pending" && <Changes before={lastLive} after={text} />}
      <JobSections job={text} />
      <EmployerDetails dossier={dossier} />
      <Section title={t("moreActions")} gap={8}>
        {status !== "closed" && offer({ action: "remove", postingId })}
        {employer.trusted && offer({ action: "withdrawTrust", userId })}
        {offer({ action: employer.suspended ? "restore" : "suspend", userId })}
      </Section>
      {sanction && <ReasonSheet sanction={sanction} onClose={() => setSanction(undefined)} onDone={go.back} />}
    </Screen>
  );
}
