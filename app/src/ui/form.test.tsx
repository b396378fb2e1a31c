import { expect, jest, test } from "@jest/globals";
import { ApiError } from "@local-job-map/core/client";
import { CalendarDate, Dollars, Email } from "@local-job-map/core/contract/fields";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as v from "valibot";
import { i18n } from "../i18n/language";
import { Banner } from "./banner";
import { Button } from "./button";
import { DateField } from "./date-field";
import { useSchemaForm } from "./form";
import { TextField } from "./text-field";

const Schema = v.object({ email: Email, pay: v.optional(Dollars), birthDate: CalendarDate });

function Form({ onSubmit }) {
  const form = useSchemaForm(Schema, { defaultValues: {}, onSubmit });
  return (
    <>
      <TextField label="Email" {...form.field("email")} />
      <TextField label="Pay" {...form.field("pay", { optional: true })} />
      <DateField label="Birth date" {...form.field("birthDate")} />
      <Banner tone="bad" text={form.error && `Form: ${form.error}`} />
      <Button label={form.dirty ? "Send" : "Untouched"} onPress={form.submit} />
    </>
  );
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
async function send() {
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await act(async () => {});
}

async function filledForm(onSubmit) {
  await i18n.changeLanguage("en");
  render(<Form onSubmit={onSubmit} />);
  const typed = { Email: " Seeker@Example.com ", Month: "3", Day: "4", Year: "2008" };
  for (const [label, text] of Object.entries(typed)) type(label, text);
}

test("hands over tidied values, leaves out an emptied optional field, and sends once for two taps", async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await filledForm(onSubmit);
  type("Pay", "18");
  type("Pay", "");
  expect(screen.getByText("March 4, 2008")).toBeTruthy();
  await send();
  await send();
  expect(onSubmit.mock.calls).toEqual([[{ email: "seeker@example.com", birthDate: "2008-03-04" }]]);
});

test("shows an error beside its field only after a try, in the current language, until it is corrected", async () => {
  const onSubmit = jest.fn();
  await filledForm(onSubmit);
  type("Day", "32");
  expect(screen.queryByText("Enter a real date.")).toBeNull();
  await send();
  expect(screen.getByText("Enter a real date.")).toBeTruthy();
  await act(() => i18n.changeLanguage("es"));
  expect(screen.getByText("Escribe una fecha válida.")).toBeTruthy();
  type("Día", "31");
  expect(screen.getByText("31 de marzo de 2008")).toBeTruthy();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("puts the server's refusals beside their fields or on the form, and keeps what was typed", async () => {
  const fields = [
    { path: "email", message: "Taken." },
    { path: "unshown", message: "Stale." },
  ];
  await filledForm(() => Promise.reject(new ApiError(400, { code: "INVALID_INPUT", message: "Bad.", fields })));
  await send();
  expect(screen.getByLabelText("Email").props).toMatchObject({
    value: " Seeker@Example.com ",
    accessibilityHint: "Taken.",
  });
  expect(screen.getByText("Form: Stale.")).toBeTruthy();
  type("Email", "other@example.com");
  expect(screen.queryByText("Taken.")).toBeNull();
});
