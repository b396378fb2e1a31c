import { procedures } from "@local-job-map/core/contract";
import { type Procedure, pathOf } from "@local-job-map/core/contract/procedure";
import { ErrorBody } from "@local-job-map/core/contract/refusal";
import { toJsonSchema } from "@valibot/to-json-schema";
import type { GenericSchema } from "valibot";
import { version } from "../../../package.json";

// JSON Schema can't express every rule; the server's refusals name the rest.
const json = (schema: GenericSchema, typeMode: "input" | "output") => ({
  "application/json": { schema: toJsonSchema(schema, { target: "draft-2020-12", errorMode: "ignore", typeMode }) },
});

const operation = ({ name, summary, access, input, output }: Procedure) => ({
  operationId: name,
  tags: [name.split(".")[0]],
  summary,
  description: access === "anyone" ? "Needs no session." : `For: ${access.join(", ")}.`,
  security: access === "anyone" ? [] : [{ session: [] }],
  requestBody: { required: true, content: json(input, "input") },
  responses: {
    200: { description: "Done", content: json(output, "output") },
    default: { $ref: "#/components/responses/Error" },
  },
});

export const openApiDocument = () => ({
  openapi: "3.1.0",
  info: { title: "Local Job Map", version },
  paths: Object.fromEntries(procedures.map((procedure) => [pathOf(procedure), { post: operation(procedure) }])),
  components: {
    securitySchemes: { session: { type: "http", scheme: "bearer" } },
    responses: { Error: { description: "4xx is a refusal, 503 a passing fault", content: json(ErrorBody, "output") } },
  },
});
