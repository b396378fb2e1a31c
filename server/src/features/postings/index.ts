import { MINUTE } from "@local-job-map/core/rules/calendar";
import type { Feature } from "../../feature";
import { close } from "./close";
import { deadlineNear, extend, sendReminders } from "./expiry";
import { mine, own } from "./mine";
import { repost, saveDraft, submit } from "./submit";

export const postingsFeature: Feature = {
  handlers: [submit, saveDraft, repost, close, extend, own, mine],
  notices: [deadlineNear],
  tasks: [{ name: "remind employers of deadlines", everyMs: MINUTE, run: sendReminders }],
};
