import * as v from "valibot";
import { MESSAGE_KINDS } from "../rules/application-status";
import { BOTH_SIDES, MessageText } from "./applications";
import { Cursor, Id, Nothing, pageOf, Timestamp } from "./fields";
import { group } from "./procedure";

export const Message = v.object({
  id: v.string(),
  position: v.number(),
  sender: v.picklist(BOTH_SIDES),
  kind: v.picklist(MESSAGE_KINDS),
  /** Empty for a bare event, and for text whose writer deleted their account. */
  body: v.string(),
  sentAt: Timestamp,
});
export type Message = v.InferOutput<typeof Message>;

export const messages = group("messages", {
  send: {
    summary: "Write in a thread; safe to repeat",
    access: BOTH_SIDES,
    kind: "write",
    input: v.object({ id: Id, applicationId: Id, body: MessageText }),
    output: Message,
  },
  byApplication: {
    summary: "A thread's messages, oldest first unless asked otherwise",
    access: BOTH_SIDES,
    kind: "read",
    input: v.object({ applicationId: Id, cursor: Cursor, newestFirst: v.optional(v.boolean(), false) }),
    output: pageOf(Message),
  },
  markRead: {
    summary: "Record that a thread has been read up to a position",
    access: BOTH_SIDES,
    kind: "write",
    input: v.object({ applicationId: Id, position: v.pipe(v.number(), v.integer(), v.minValue(0)) }),
    output: Nothing,
  },
});
