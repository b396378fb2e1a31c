import type { JobText } from "../contract/job-text";
import { TERM_NAMES } from "./job-terms";
import type { Language, Phrase } from "./language";

/** The app and the public page describe a job in the same words. */
export const JOB_HEADINGS = {
  schedule: { en: "Schedule", es: "Horario" },
  description: { en: "About the job", es: "Sobre el empleo" },
  otherPay: { en: "Other pay", es: "Otros pagos" },
  benefits: { en: "Benefits", es: "Beneficios" },
  applyBy: { en: "Apply by", es: "Fecha límite" },
} satisfies Record<string, Phrase>;

export const NO_EXPERIENCE: Phrase = { en: "No experience needed", es: "Sin experiencia" };

export function addressOf(
  { street, city, state, zip }: Pick<JobText, "street" | "city" | "state" | "zip">,
  language: Language,
): string {
  const town = `${city}, ${state} ${zip}`.trim();
  return street ? `${street}, ${town}` : { en: `${town} (area only)`, es: `${town} (solo la zona)` }[language];
}

export const factsOf = (job: JobText, language: Language): string[] =>
  [
    TERM_NAMES[job.category],
    TERM_NAMES[job.payType],
    job.employmentType && TERM_NAMES[job.employmentType],
    ...job.shifts.map((shift) => TERM_NAMES[shift]),
    job.noExperience && NO_EXPERIENCE,
    { en: `Age ${job.minimumAge}+`, es: `${job.minimumAge} años o más` },
  ].flatMap((fact) => (fact ? fact[language] : []));
