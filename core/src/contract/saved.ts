import * as v from "valibot";
import { Cursor, Id, Nothing, pageOf } from "./fields";
import { JobText } from "./job-text";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const MAX_SAVED = 1000;

export const tooManySaved = refusal("TOO_MANY_SAVED", 409, {
  en: `You can save ${MAX_SAVED} jobs. Remove some first.`,
  es: `Puedes guardar ${MAX_SAVED} empleos. Quita algunos primero.`,
});

const SavedJob = v.object({ postingId: v.string(), ...JobText.entries, open: v.boolean() });
export type SavedJob = v.InferOutput<typeof SavedJob>;

export const saved = group("saved", {
  toggle: {
    summary: "Save a job or unsave it; safe to repeat",
    access: ["seeker"],
    kind: "write",
    input: v.object({ postingId: Id, saved: v.boolean() }),
    output: Nothing,
  },
  list: {
    summary: "Saved jobs, newest first",
    access: ["seeker"],
    kind: "read",
    input: v.object({ cursor: Cursor }),
    output: pageOf(SavedJob),
  },
  marks: {
    summary: "The ids of the jobs that the seeker has saved or applied to, for marking pins",
    access: ["seeker"],
    kind: "read",
    input: Nothing,
    output: v.object({ saved: v.array(v.string()), applied: v.array(v.string()) }),
  },
});
