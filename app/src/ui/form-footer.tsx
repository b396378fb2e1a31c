import type { ComponentProps } from "react";
import { Banner } from "./banner";
import { Button } from "./button";

interface FormFooterProps extends Pick<ComponentProps<typeof Button>, "label" | "variant"> {
  form: { error?: string; busy: boolean; submit(): unknown };
}

/** A form's one button, under any problem that belongs to no field. */
export function FormFooter({ form, ...button }: FormFooterProps) {
  return (
    <>
      <Banner tone="bad" text={form.error} />
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
