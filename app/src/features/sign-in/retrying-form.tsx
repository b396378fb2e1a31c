import { ApiError } from "@local-job-map/core/client";
import { SECOND } from "@local-job-map/core/rules/calendar";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type * as v from "valibot";
import { isUnreachable } from "../../api/errors";
import { Banner } from "../../ui/banner";
import { useSchemaForm } from "../../ui/form";
import { useStrings } from "./strings";

const LONGEST_WAIT_MS = 10 * SECOND;

/** A form that submits itself again, while it is on screen, for as long as the server can't be reached. */
export function useRetryingForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  options: { defaultValues: DefaultValues<NoInfer<Input>>; onSubmit(values: NoInfer<Output>): Promise<unknown> },
) {
  const [failures, setFailures] = useState(0);
  const focused = useIsFocused();
  const form = useSchemaForm(schema, {
    defaultValues: options.defaultValues,
    async onSubmit(values) {
      try {
        await options.onSubmit(values);
        setFailures(0);
      } catch (error) {
        const unreachable = error instanceof ApiError && isUnreachable(error);
        setFailures((earlier) => (unreachable ? earlier + 1 : 0));
        if (!unreachable) throw error;
      }
    },
  });

  const retry = useEffectEvent(async () => {
    if (!form.busy && !(await form.submit())) setFailures(0);
  });

  useEffect(() => {
    if (failures === 0) return;
    if (!focused) return setFailures(0);
    const timer = setTimeout(retry, Math.min(failures * SECOND, LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [failures, focused]);

  return { ...form, retrying: failures > 0 };
}

export function FormTrouble({ form }: { form: { retrying: boolean; error?: string } }) {
  const t = useStrings();
  if (form.retrying) return <Banner tone="warn" icon="wifi-off" title={t("unreachable")} text={t("retrying")} />;
  return <Banner tone="bad" text={form.error} />;
}
