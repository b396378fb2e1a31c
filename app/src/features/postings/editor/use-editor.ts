import { CHOOSE_ONE } from "@local-job-map/core/contract/fields";
import { DRAFT_FIELDS, POSTING_FIELDS, payRules } from "@local-job-map/core/contract/posting-form";
import type { OwnPosting } from "@local-job-map/core/contract/postings";
import { addDays, dateIn } from "@local-job-map/core/rules/calendar";
import { APPLY_BY_DAYS } from "@local-job-map/core/rules/posting-status";
import { useEffect, useState } from "react";
import * as v from "valibot";
import { useStoredState } from "../../../api/stored-state";
import { newId, useWrite } from "../../../api/writes";
import { useGo } from "../../../navigation/routes";
import { useSchemaForm } from "../../../ui/form";
import { toast } from "../../../ui/toast";
import type { Business } from "../../business/with-business";
import { useStrings } from "../strings";
import { POSTING_READS } from "../use-actions";

const WHERE = { locationIds: v.pipe(v.array(v.string()), v.minLength(1, CHOOSE_ONE)) };
const EditorForm = v.pipe(v.object({ ...POSTING_FIELDS, ...WHERE }), payRules());
const DraftForm = v.object({ ...DRAFT_FIELDS, ...WHERE });

type Values = Partial<v.InferInput<typeof EditorForm>>;

/** What has been typed and not sent. Its ids make a repeated submit harmless. */
interface Unsent {
  values: Values;
  ids: string[];
  version?: number;
}

function startingValues({ locations }: Business, posting: OwnPosting | undefined, today: string): Values {
  const applyBy = posting && posting.applyBy >= today ? posting.applyBy : addDays(today, APPLY_BY_DAYS.default);
  const locationIds = (
    locations.find(({ id }) => id === posting?.locationId) ? [posting?.locationId] : [locations[0]?.id]
  ) as string[];
  const blank = {
    title: "",
    description: "",
    schedule: "",
    otherPay: "",
    benefits: "",
    payType: "hourly",
    showFullAddress: true,
  } as const;
  if (!posting)
    return { ...blank, employmentType: null, shifts: [], noExperience: false, minimumAge: 16, applyBy, locationIds };
  const typed = (dollars: number | null) => (dollars ? dollars.toFixed(Number.isInteger(dollars) ? 0 : 2) : undefined);
  const fields = Object.fromEntries(Object.entries(posting).filter(([key]) => key in POSTING_FIELDS));
  return { ...fields, payMin: typed(posting.payMin), payMax: typed(posting.payMax), applyBy, locationIds };
}

export function useEditor(business: Business, posting: OwnPosting | undefined) {
  const t = useStrings();
  const go = useGo();
  const today = dateIn(business.locations[0]?.timeZone ?? "UTC", Date.now());
  const [unsent, keep] = useStoredState<Unsent | undefined>(`posting-${posting?.id ?? "new"}`, undefined);
  const [restored, setRestored] = useState(unsent !== undefined);
  const [ids] = useState(() => business.locations.map((_, index) => unsent?.ids[index] ?? newId()));
  const [version, setVersion] = useState(unsent?.version ?? posting?.version);
  const [done, setDone] = useState(false);
  const submit = useWrite("postings.submit", { refreshes: [...POSTING_READS] });
  const draft = useWrite("postings.saveDraft", { refreshes: [...POSTING_READS] });
  const which = (locationIds: string[]) => ({ id: posting?.id ?? String(ids[0]), locationId: locationIds[0], version });

  function finish(news: string) {
    setDone(true);
    keep(undefined);
    toast(news, { tone: "good" });
    go.toTab("Postings");
  }
  /** After a stale edit is refused, the text stays and a second try applies to the newer version. */
  const onError = ({ status }: { status: number }) => status === 409 && setVersion(undefined);

  const form = useSchemaForm(EditorForm, {
    defaultValues: unsent?.values ?? startingValues(business, posting, today),
    async onSubmit({ locationIds, ...fields }) {
      const copies = locationIds.slice(1).map((locationId, index) => ({ id: String(ids[index + 1]), locationId }));
      const { status } = await submit.mutateAsync({ ...which(locationIds), ...fields, copies }, { onError });
      finish(t(status === "live" ? "nowLive" : "nowPending"));
    },
  });

  const typed = form.dirty && !done ? JSON.stringify(form.values) : undefined;
  useEffect(() => {
    if (typed) keep({ values: JSON.parse(typed), ids, version });
  }, [typed, keep, ids, version]);

  return {
    form,
    today,
    restored,
    discard() {
      form.reset(startingValues(business, posting, today) as v.InferInput<typeof EditorForm>);
      keep(undefined);
      setVersion(posting?.version);
      setRestored(false);
    },
    saveDraft: () =>
      form.submitAs(DraftForm, async ({ locationIds, ...fields }) => {
        await draft.mutateAsync({ ...which(locationIds), ...fields }, { onError });
        finish(t("draftSaved"));
      }),
  };
}

export type EditorFormState = ReturnType<typeof useEditor>["form"];
export type CheckedValues = v.InferOutput<typeof EditorForm>;
