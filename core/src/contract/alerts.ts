import * as v from "valibot";
import { Id, Nothing, pageOf } from "./fields";
import { Filters } from "./filters";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const MAX_ALERTS = 10;

export const tooManyAlerts = refusal("TOO_MANY_ALERTS", 409, {
  en: `You can have ${MAX_ALERTS} alerts. Remove one first.`,
  es: `Puedes tener ${MAX_ALERTS} alertas. Quita una primero.`,
});

export const alerts = group("alerts", {
  create: {
    summary: "Be told of new jobs that match, at most once a day",
    access: ["seeker"],
    kind: "write",
    input: v.object({ filters: Filters }),
    output: v.object({ id: v.string() }),
  },
  list: {
    summary: "The seeker's alerts",
    access: ["seeker"],
    kind: "read",
    input: Nothing,
    output: pageOf(v.object({ id: v.string(), filters: Filters })),
  },
  remove: { summary: "End an alert", access: ["seeker"], kind: "write", input: v.object({ id: Id }), output: Nothing },
});
