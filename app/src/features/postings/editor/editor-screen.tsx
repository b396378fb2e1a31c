import type { JobText } from "@local-job-map/core/contract/job-text";
import { type OwnPosting, postingClosed } from "@local-job-map/core/contract/postings";
import { useState } from "react";
import { useRead } from "../../../api/reads";
import { useFormat } from "../../../i18n/format";
import { usePhrase } from "../../../i18n/language";
import { useHeader } from "../../../navigation/header";
import { useGo, useParams } from "../../../navigation/routes";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { Row } from "../../../ui/layout";
import { Notice } from "../../../ui/notice";
import { QueryWait } from "../../../ui/query-state";
import { Screen } from "../../../ui/screen";
import { Sheet } from "../../../ui/sheet";
import { type Business, WithBusiness } from "../../business/with-business";
import { JobHeader, JobSections } from "../../job-text/job-text";
import { useStrings } from "../strings";
import { endsSoon, usePostingActions } from "../use-actions";
import { JobSection, PaySection, WhenSection, WhereSection } from "./sections";
import { type CheckedValues, useEditor } from "./use-editor";

export function EditorScreen() {
  const t = useStrings();
  const phrase = usePhrase();
  const { id } = useParams("PostingEditor");
  const isNew = id === "new";
  const read = useRead("postings.own", { id }, { enabled: !isNew, staleTime: 0 });
  const { repost } = usePostingActions();
  // An edit starts from the server's text, not from a stored copy that may be behind.
  const posting = read.isFetchedAfterMount ? read.data : undefined;
  useHeader({ title: isNew ? t("new") : undefined });

  if (isNew || (posting && posting.status !== "closed"))
    return <WithBusiness>{(business) => <Editor {...{ business, posting }} />}</WithBusiness>;
  return (
    <Screen>
      {posting ? (
        <Notice
          icon="lock"
          title={posting.title}
          text={phrase(postingClosed.phrase)}
          action={{ label: t("repost"), onPress: () => repost(posting) }}
        />
      ) : (
        <QueryWait query={read} shape="page" />
      )}
    </Screen>
  );
}

function Editor({ business, posting }: { business: Business; posting?: OwnPosting }) {
  const t = useStrings();
  const { form, today, restored, discard, saveDraft } = useEditor(business, posting);
  const [preview, setPreview] = useState<JobText>();
  const { locations, businessName, trusted } = business;
  const chosen = locations.filter(({ id }) => form.values.locationIds.includes(id));
  const unsubmitted = !posting || posting.status === "draft";

  function showPreview({ applyBy = today, ...fields }: CheckedValues) {
    const [place] = chosen;
    if (place)
      setPreview({
        ...place,
        ...fields,
        applyBy,
        employerName: businessName,
        street: fields.showFullAddress ? place.street : null,
      });
  }
  const footer = (
    <>
      <Banner tone="bad" text={form.error} />
      <Row>
        {unsubmitted && <Button variant="secondary" label={t("saveDraft")} onPress={saveDraft} />}
        <Button grow label={t("submit")} busy={form.busy} onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Screen footer={footer} gap={20}>
      {posting?.rejectReason && <Banner tone="bad" title={t("rejected")} text={posting.rejectReason} />}
      {posting && endsSoon(posting) && <ExtendOffer posting={posting} />}
      {restored && (
        <Banner tone="neutral" text={t("restored")}>
          <Button compact variant="secondary" label={t("discard")} onPress={discard} />
        </Banner>
      )}
      <JobSection form={form} />
      <PaySection form={form} states={chosen.map(({ state }) => state)} />
      <WhenSection {...{ form, today }} />
      <WhereSection {...{ form, locations }} several={unsubmitted} />
      <Button variant="secondary" icon="eye" label={t("preview")} onPress={() => form.submitTo(showPreview)} />
      {!trusted && <Banner tone="neutral" icon="shield-check" text={t("willReview")} />}
      {preview && (
        <Sheet title={t("previewTitle")} onClose={() => setPreview(undefined)} gap={24} textOnly>
          <JobHeader job={preview} />
          <JobSections job={preview} />
        </Sheet>
      )}
    </Screen>
  );
}

/** Where the reminder's link leads. */
function ExtendOffer({ posting }: { posting: OwnPosting }) {
  const t = useStrings();
  const go = useGo();
  const { extend } = usePostingActions();
  const date = useFormat().date(posting.applyBy);
  return (
    <Banner tone="warn" text={t(posting.expired ? "ended" : "endsSoon", { date })}>
      <Button
        compact
        variant="secondary"
        label={t("extend")}
        onPress={() => extend(posting).then(() => go.toTab("Postings"))}
      />
    </Banner>
  );
}
