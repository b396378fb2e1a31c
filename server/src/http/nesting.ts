import { refusal } from "@local-job-map/core/contract/refusal";

export const MAX_NESTING = 8;

export const tooDeep = refusal("TOO_DEEP", 400, {
  en: `The request nests more than ${MAX_NESTING} levels deep.`,
  es: `La solicitud tiene más de ${MAX_NESTING} niveles de anidación.`,
});

export function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}
