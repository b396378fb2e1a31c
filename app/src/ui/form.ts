import { ApiError } from "@local-job-map/core/client";
import { REQUIRED } from "@local-job-map/core/contract/fields";
import { Refusal } from "@local-job-map/core/contract/refusal";
import type { Language } from "@local-job-map/core/rules/language";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
  useForm,
  useWatch,
} from "react-hook-form";
import * as v from "valibot";
import { useLanguage } from "../i18n/language";
import type { Focusable } from "./field";
import { useKitText } from "./strings";

/** A message, and the dotted path of the field that it is about. */
interface Problem {
  path: string;
  message: string;
}

function problemOf(issue: v.BaseIssue<unknown>, lang: Language): Problem {
  const missing = issue.path?.at(-1)?.origin === "key";
  return { path: v.getDotPath(issue) ?? "", message: missing ? REQUIRED({ lang }) : issue.message };
}

function problemsOf(failure: unknown, language: Language, unexpected: string): Problem[] {
  if (failure instanceof Refusal) return [{ path: failure.details.field ?? "", message: failure.phrase[language] }];
  if (!(failure instanceof ApiError)) {
    console.error(failure);
    return [{ path: "", message: unexpected }];
  }
  return failure.fields.length > 0 ? failure.fields : [{ path: "", message: failure.message }];
}

const isWithin = (path: string, field: string) => path === field || path.startsWith(`${field}.`);

interface FormOptions<Input, Output> {
  defaultValues: DefaultValues<Input>;
  /** Gets the checked values. An ApiError or Refusal that it throws is shown beside its field. */
  onSubmit(values: Output): unknown;
}

/** A form checked by the same schema as the server's. Errors appear on submit, and go as they are corrected. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  { defaultValues, onSubmit }: FormOptions<NoInfer<Input>, NoInfer<Output>>,
) {
  const t = useKitText();
  const language = useLanguage();
  const { control, getValues, setValue, reset, formState } = useForm<Input>({ defaultValues });
  useWatch({ control });
  const values = getValues();
  /** The schema that the last submit failed, whose problems are shown until they are corrected. */
  const [failed, setFailed] = useState<v.GenericSchema>();
  const [refused, setRefused] = useState<Problem[]>([]);
  const [busy, setBusy] = useState(false);
  // Two taps can arrive before `busy` is drawn.
  const sending = useRef(false);
  const controls = useRef(new Map<string, Focusable>()).current;

  function check<Checked>(against: v.GenericSchema<unknown, Checked>) {
    const result = v.safeParse(against, getValues(), { lang: language });
    return { result, problems: result.issues?.map((issue) => problemOf(issue, language)) ?? [] };
  }

  function focusFirst(problems: Problem[]) {
    [...controls].find(([name]) => problems.some(({ path }) => isWithin(path, name)))?.[1].focus();
  }

  /** Checks the form and hands it to `action`. Resolves to whether that succeeded. */
  async function submitAs<Checked>(
    against: v.GenericSchema<unknown, Checked>,
    action: (values: Checked) => unknown,
  ): Promise<boolean> {
    if (sending.current) return false;
    const { result, problems } = check(against);
    setFailed(result.success ? undefined : against);
    setRefused([]);
    if (!result.success) {
      focusFirst(problems);
      return false;
    }
    sending.current = true;
    setBusy(true);
    try {
      await action(result.output);
      return true;
    } catch (failure) {
      const refusals = problemsOf(failure, language, t("unexpected"));
      setRefused(refusals);
      focusFirst(refusals);
      return false;
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  function set<Name extends FieldPath<Input>>(name: Name, value: FieldPathValue<Input, Name>) {
    setValue(name, value, { shouldDirty: true });
    setRefused((earlier) => earlier.filter(({ path }) => !isWithin(path, name)));
  }

  const submitTo = (action: (values: Output) => unknown) => submitAs(schema, action);
  const submit = () => submitTo(onSubmit);
  const problems = [...(failed ? check(failed).problems : []), ...refused];
  const fieldNames = [...controls.keys()];

  /** Props for a control. With `optional`, emptied text is left out rather than sent as "". */
  function field<Name extends FieldPath<Input>>(name: Name, { optional = false } = {}) {
    type Value = FieldPathValue<Input, Name>;
    return {
      value: get(values, name) as Value,
      onChange: (value: Value) => set(name, (optional && value === "" ? undefined : value) as Value),
      onSubmit: submit,
      optional,
      error: problems.find(({ path }) => isWithin(path, name))?.message,
      ref(mounted: Focusable | null) {
        if (mounted) controls.set(name, mounted);
        else controls.delete(name);
      },
    };
  }

  return {
    values,
    field,
    set,
    submit,
    submitTo,
    /** With a looser schema, as for a draft. */
    submitAs,
    busy,
    dirty: formState.isDirty,
    /** A problem that belongs to no field on the screen. */
    error: problems.find(({ path }) => !fieldNames.some((name) => isWithin(path, name)))?.message,
    /** Starts again from the given values, or from the defaults. */
    reset(next?: Input) {
      reset(next);
      setFailed(undefined);
      setRefused([]);
    },
  };
}
