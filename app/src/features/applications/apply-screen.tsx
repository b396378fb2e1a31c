import {
  APPLICATION_FIELDS,
  alreadyApplied,
  jobClosed,
  MAX_MESSAGE_LENGTH,
} from "@local-job-map/core/contract/applications";
import type { JobDetail } from "@local-job-map/core/contract/jobs";
import * as v from "valibot";
import { useOnline } from "../../api/connectivity";
import { usePushOffer } from "../../api/push";
import { useStoredState } from "../../api/stored-state";
import { useUser } from "../../api/user";
import { newId, useQueue } from "../../api/writes";
import { useFormat } from "../../i18n/format";
import { usePhrase } from "../../i18n/language";
import { useGo, useParams } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useSchemaForm } from "../../ui/form";
import { Plate } from "../../ui/layout";
import { QueryWait } from "../../ui/query-state";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { toast } from "../../ui/toast";
import { useJob } from "../jobs/detail/use-job";
import { useHome } from "../jobs/search/preferences";
import { useMarks } from "../saved/marks";
import { useStrings } from "./strings";

const ApplyForm = v.object(APPLICATION_FIELDS);

export function ApplyScreen() {
  const { job, query } = useJob(useParams("Apply").id);
  if (job) return <Apply job={job} />;
  return (
    <Screen>
      <QueryWait query={query} shape="page" />
    </Screen>
  );
}

function Apply({ job }: { job: JobDetail }) {
  const t = useStrings();
  const go = useGo();
  const phrase = usePhrase();
  const [queue, online, home, { displayName }, offerPush] = [
    useQueue(),
    useOnline(),
    useHome(),
    useUser(),
    usePushOffer(),
  ];
  const applied = useMarks().applied.has(job.id) || job.applied;
  // Kept as it is typed: it survives leaving the screen, and starts the next application.
  const [last, setLast] = useStoredState("last-application", { message: "", phone: "" });
  const { id: postingId, title, employerName } = job;

  const form = useSchemaForm(ApplyForm, {
    defaultValues: last,
    async onSubmit(fields) {
      await queue.add(
        "applications.create",
        { id: newId(), postingId, ...fields },
        { refreshes: ["applications.mine", "saved.marks", "postings.get"], preview: { title, employerName } },
      );
      if (!online) toast(t("queued"));
      offerPush();
      go.toTab("Applications");
    },
  });
  const remembered = (name: keyof typeof last) => ({
    ...form.field(name),
    onChange(text: string) {
      form.set(name, text);
      setLast({ ...last, [name]: text });
    },
  });

  const obstacle = form.busy ? undefined : applied ? alreadyApplied : job.open ? undefined : jobClosed;
  const footer = (
    <>
      <Banner tone={obstacle ? "warn" : "bad"} text={obstacle ? phrase(obstacle.phrase) : form.error} />
      {obstacle ? (
        <Button label={t("seeApplications")} onPress={() => go.toTab("Applications")} />
      ) : (
        <Button label={t("send")} icon="send" busy={form.busy} onPress={form.submit} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <Plate gap={0}>
        <Text variant="heading">{useFormat().pay(job)}</Text>
        <Text>{title}</Text>
        <Text variant="small" color="muted">
          {employerName}
        </Text>
      </Plate>
      <TextField
        label={t("message")}
        hint={t("messageHint")}
        lines={5}
        limit={MAX_MESSAGE_LENGTH}
        {...remembered("message")}
      />
      <TextField label={t("phone")} kind="phone" {...remembered("phone")} optional />
      <Banner
        tone="accent"
        icon="lock"
        title={t("sharedTitle")}
        text={t("shared", { name: displayName, area: `${home?.city ?? ""} ${home?.zip ?? ""}`.trim() })}
      />
    </Screen>
  );
}
