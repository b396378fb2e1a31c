import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { ApiError } from "@local-job-map/core/client";
import { waitFor } from "@testing-library/react-native";
import { storage } from "../platform/storage";
import { createWriteQueue } from "./write-queue";

const answer = (status, code = "ANY", message = "Refused.") => new ApiError(status, { code, message });
const statuses = (queue) => queue.store.getState().writes.map(({ status }) => status);
const settled = (queue, expected) =>
  waitFor(() => expect(statuses(queue)).toEqual(expected), { interval: 5, timeout: 10_000 });

let stops = [];
beforeEach(async () => {
  await storage.remove(["queue"]);
});
afterEach(() => {
  for (const stop of stops) stop();
  stops = [];
});

function open(send) {
  const onSettled = jest.fn();
  const queue = createWriteQueue({ key: "queue", send, onSettled });
  const stop = queue.start();
  stops.push(stop);
  return { ...queue, stop, onSettled };
}

const apply = (queue, message = "Hello") => queue.add("applications.create", { id: "a", message }, { refreshes: [] });
const say = (queue, id) => queue.add("messages.send", { id, body: `Text ${id}` }, { refreshes: [], dependsOn: "a" });
const save = (queue, saved) => queue.add("saved.toggle", { postingId: "p", saved }, { refreshes: ["saved.list"] });

test.each([
  ["no answer", new TypeError("Network request failed")],
  ["408", answer(408)],
  ["429", answer(429)],
  ["503", answer(503)],
])("after %s the same write goes again, before any later one", async (_, error) => {
  const send = jest.fn().mockRejectedValueOnce(error).mockResolvedValue({});
  const queue = open(send);
  await save(queue, true);
  await save(queue, false);

  await settled(queue, ["sent", "sent"]);
  expect(send.mock.calls.map(([write]) => write.input.saved)).toEqual([true, true, false]);
  expect(queue.onSettled).toHaveBeenCalledTimes(2);
});

test("a refused session keeps the writes, and the next one sends them", async () => {
  const refusing = jest.fn().mockRejectedValue(answer(401));
  const before = open(refusing);
  await apply(before);
  await say(before, "m");
  await waitFor(() => expect(refusing).toHaveBeenCalled());
  before.stop();

  const send = jest.fn().mockResolvedValue({});
  await settled(open(send), ["sent", "sent"]);
  expect(send.mock.calls.map(([write]) => write.input.id)).toEqual(["a", "m"]);
});

test("a refusal fails the write and its dependants, keeps their text, and lets others through", async () => {
  const send = jest.fn().mockRejectedValueOnce(answer(409, "JOB_CLOSED", "This job is no longer open."));
  const queue = open(send);
  await apply(queue);
  await say(queue, "m");
  await save(queue, true);

  await settled(queue, ["failed", "failed", "sent"]);
  expect(send).toHaveBeenCalledTimes(2);
  expect(queue.store.getState().writes.slice(0, 2)).toMatchObject([
    { input: { message: "Hello" }, error: { message: "This job is no longer open." } },
    { input: { body: "Text m" }, error: { code: "JOB_CLOSED" } },
  ]);
});

test.each([
  ["Retry", (queue) => queue.retry(queue.store.getState().writes[0].key), "Hello"],
  ["a corrected write", (queue) => apply(queue, "Corrected"), "Corrected"],
])("%s revives the dependants, in order", async (_, again, message) => {
  const send = jest.fn().mockRejectedValueOnce(answer(400));
  const queue = open(send);
  await apply(queue);
  await say(queue, "m");
  await settled(queue, ["failed", "failed"]);

  await again(queue);
  await settled(queue, ["sent", "sent"]);
  expect(send.mock.calls.slice(1).map(([write]) => write.input)).toMatchObject([{ message }, { id: "m" }]);
});

test("a discarded write is gone after a restart", async () => {
  const queue = open(jest.fn().mockRejectedValue(answer(403)));
  await apply(queue);
  await settled(queue, ["failed"]);
  await queue.discard(queue.store.getState().writes[0].key);

  expect(await open(jest.fn()).load()).toEqual([]);
});

test("an answer that comes after sign-out stores nothing", async () => {
  const answers = [];
  const queue = open(() => new Promise((resolve) => answers.push(resolve)));
  await apply(queue);
  await waitFor(() => expect(answers).toHaveLength(1));
  queue.stop();
  await storage.remove(["queue"]);

  answers[0]({});
  await new Promise(setImmediate);
  expect(await storage.read("queue")).toBeUndefined();
});
