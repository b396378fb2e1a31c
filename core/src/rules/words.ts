import { JOB_NAMES } from "./job-names";

const FILLER = new Set(
  "a an and at for in of or the to with job jobs al con de del el en la las los o para y empleo empleos trabajo trabajos".split(
    " ",
  ),
);

/** One form for singular and plural, masculine and feminine: "cajeras" and "cajero" are both "cajer". */
const stem = (word: string): string =>
  word
    .replace(/(..[^s])s$/, "$1")
    .replace(/(...)[aeo]$/, "$1")
    .replace(/(...)y$/, "$1i")
    .replace(/z$/, "c");

const stemsOf = (text: string): string[] =>
  (
    text
      .normalize("NFD")
      .replace(/\p{M}|['’]|\.(?=\w\b)/gu, "")
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  )
    .filter((word) => !FILLER.has(word))
    .map(stem);

/** By first word, longest first. A name's term starts with "#", which no word does. */
const NAMES = new Map<string | undefined, { stems: string[]; term: string }[]>();
for (const names of JOB_NAMES) {
  for (const stems of names.map(stemsOf)) {
    const sameStart = [...(NAMES.get(stems[0]) ?? []), { stems, term: `#${names[0]}` }];
    NAMES.set(
      stems[0],
      sameStart.sort((a, b) => b.stems.length - a.stems.length),
    );
  }
}

const namesAt = (stems: string[], start: number) =>
  NAMES.get(stems[start])?.filter((name) => name.stems.every((word, offset) => word === stems[start + offset])) ?? [];

/** Every term that finds this job. */
export function termsOfJob(job: { title: string; employerName: string; description: string }): Set<string> {
  const terms = new Set<string>();
  for (const stems of [job.title, job.employerName, job.description].map(stemsOf)) {
    stems.forEach((word, at) => {
      terms.add(word);
      if (NAMES.has(word)) for (const { term } of namesAt(stems, at)) terms.add(term);
    });
  }
  return terms;
}

/** A job matches when it has all of these. */
export function termsOfQuery(query = ""): string[] {
  const stems = stemsOf(query);
  const terms = new Set<string>();
  for (let at = 0; at < stems.length; ) {
    const [name] = namesAt(stems, at);
    terms.add(name?.term ?? String(stems[at]));
    at += name?.stems.length ?? 1;
  }
  return [...terms];
}
