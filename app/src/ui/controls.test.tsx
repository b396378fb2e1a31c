import { expect, jest, test } from "@jest/globals";
import { ApiError } from "@local-job-map/core/client";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Alert } from "react-native";
import { MultiChoiceGroup } from "./choice-group";
import { ConfirmHost, confirm } from "./confirm";
import { DateTimeField } from "./date-time-field";
import { QueryState } from "./query-state";
import { Slider } from "./slider";
import { Switch } from "./switch";
import { Text } from "./text";

const show = async (element) => {
  render(element);
  await act(async () => {});
};
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test("checkboxes and switches state their value and report a change", async () => {
  const onChange = jest.fn();
  const options = ["Retail", "Trades"].map((label) => ({ label, value: label }));
  await show(
    <>
      <MultiChoiceGroup label="Kinds" options={options} value={["Retail"]} onChange={onChange} />
      <Switch label="Mail" value={false} onChange={onChange} />
    </>,
  );
  expect(screen.getByRole("checkbox", { name: "Retail", checked: true })).toBeTruthy();
  await press("checkbox", "Trades");
  await press("checkbox", "Retail");
  await press("switch", "Mail");
  expect(onChange.mock.calls).toEqual([[["Retail", "Trades"]], [[]], [true]]);
});

test("a slider answers a screen reader and a touch, and stays within its range", async () => {
  const onChange = jest.fn();
  await show(<Slider label="Radius" min={1} max={50} value={50} format={String} onChange={onChange} />);
  const slider = screen.getByRole("slider");
  for (const actionName of ["increment", "decrement"]) {
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
  }
  fireEvent(slider, "layout", { nativeEvent: { layout: { width: 200 } } });
  fireEvent(slider, "responderGrant", { nativeEvent: { pageX: 60, locationX: 0 } });
  expect(onChange.mock.calls).toEqual([[49], [1]]);
});

test("the calendar crosses a year's end, refuses days out of range, and keeps the time", async () => {
  const onChange = jest.fn();
  await show(
    <DateTimeField label="When" min="2027-12-20" max="2028-02-28" value="2027-12-21T14:30" onChange={onChange} />,
  );
  await press("button", "Date: Tue, Dec 21");
  await press("button", "Next month");
  await press("button", "Next month");
  await press("radio", "Tuesday, February 29, 2028");
  await press("radio", "Monday, February 28, 2028");
  expect(onChange.mock.calls).toEqual([["2028-02-28T14:30"]]);
});

test("a question is the system's alert, and resolves to the button that was pressed", async () => {
  const alert = jest.spyOn(Alert, "alert");
  await show(<ConfirmHost />);
  for (const [button, agreed] of [false, true].entries()) {
    const answers = [];
    await act(async () => {
      answers.push(confirm({ title: "Close it?", confirmLabel: "Close" }));
    });
    await act(async () => alert.mock.lastCall[2][button].onPress());
    expect(await answers[0]).toBe(agreed);
  }
});

const failed = (status) => ({ error: new ApiError(status, { code: "FAILED", message: "Why" }) });

test.each([
  ["No connection", failed(0)],
  ["No connection", { fetchStatus: "paused" }],
  ["Not found", failed(404)],
  ["That didn't load", failed(500)],
  ["Nothing yet", { data: [] }],
  ["Stored", { data: ["Stored"], ...failed(0) }],
])("a query's state reads %s", async (words, state) => {
  const query = { error: null, fetchStatus: "idle", refetch() {}, ...state };
  const empty = { when: (data) => data.length === 0, icon: "inbox", title: "Nothing yet" };
  await show(
    <QueryState query={query} empty={empty}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
  expect(screen.getByText(words)).toBeTruthy();
});
