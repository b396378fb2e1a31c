import { isApproximate } from "@local-job-map/core/contract/geocode";
import { metersBetween, type Point } from "@local-job-map/core/rules/distance";
import type { Match } from "../match";
import { CHANGES, pick, type Random, typed } from "./messy-typing";
import { addressOf, type KnownAddress } from "./reference-addresses";

type Found = Pick<Match, "lat" | "lng" | "precision">;

interface Query {
  text: string;
  kinds: string[];
  /** None for an invented street. */
  truth?: Point;
}

/** Removes `count` random rows and returns their addresses. */
const holdOut = (rows: string[], count: number, random: Random): KnownAddress[] =>
  Array.from({ length: count }, () => addressOf(rows.splice(Math.floor(random() * rows.length), 1).join("")));

const cleanQuery = (truth: KnownAddress): Query => ({ text: typed(truth) ?? "", kinds: [], truth });

function querySampler(rows: string[], random: Random) {
  const address = () => addressOf(pick(rows, random));
  const others = Array.from({ length: 2_000 }, address);
  const onMlk = rows.filter((row) => row.includes("Martin Luther King"));
  const streets = new Set(rows.map((row) => addressOf(row).street));
  const kinds = Object.keys(CHANGES);

  /** One or two changes, each kind as likely as any other. */
  function messy(): Query {
    for (;;) {
      const drawn = [pick(kinds, random), ...(random() < 0.5 ? [pick(kinds, random)] : [])];
      // In the table's order, a word is shortened or dropped before it is misspelt.
      const chosen = kinds
        .filter((kind) => drawn.includes(kind))
        .sort((a, b) => Number(b === "MLK") - Number(a === "MLK"));
      for (let tries = 0; tries < 50; tries++) {
        const truth = chosen.includes("MLK") ? addressOf(pick(onMlk, random)) : address();
        const text = typed(truth, chosen, random, others);
        if (text) return { text, kinds: chosen, truth };
      }
    }
  }

  /** A real number, direction, suffix and town, around a name joined from the halves of two real ones. */
  function invented(): Query {
    for (;;) {
      const [real, other] = [address(), address()];
      const [words, name = ""] = [real.street.split(" "), other.street.split(" ")[1]];
      const own = words[1] ?? "";
      words[1] = own.slice(0, own.length >> 1) + name.slice(name.length >> 1);
      const street = words.join(" ");
      if (words.length > 2 && !/\d/.test(street) && !streets.has(street)) {
        return { text: typed({ ...real, street }) ?? "", kinds: [] };
      }
    }
  }

  const many = (make: () => Query) => (count: number) => Array.from({ length: count }, make);
  return { clean: many(() => cleanQuery(address())), messy: many(messy), invented: many(invented) };
}

/** Infinite for no answer, and for any answer to an invented street. */
const errorMeters = ({ truth }: Query, first: Point | undefined): number =>
  truth && first ? metersBetween(truth, first) : Number.POSITIVE_INFINITY;

const isConfidentlyWrong = (query: Query, [first, second]: Found[]): boolean =>
  first !== undefined && !second && !isApproximate(first.precision) && errorMeters(query, first) > 500;

const share = <Item>(items: Item[], counts: (item: Item) => boolean): number =>
  items.filter(counts).length / items.length;

export const percentile = (values: number[], rank: number): number =>
  values.toSorted((a, b) => a - b)[Math.min(values.length - 1, Math.floor(values.length * rank))] ?? Number.NaN;

const HELD_OUT = 1_000;
const AT_THE_DOOR_METERS = 50;

/** Takes the held-out addresses out of `rows`, so call it before importing them. */
export function drawSamples(rows: string[], count: number, random: Random) {
  const heldOut = holdOut(rows, HELD_OUT, random).map(cleanQuery);
  const draw = querySampler(rows, random);
  return { heldOut, clean: draw.clean(count), messy: draw.messy(count), invented: draw.invented(count / 2) };
}

export async function measureAccuracy(
  samples: ReturnType<typeof drawSamples>,
  search: (text: string) => Found[] | Promise<Found[]>,
) {
  async function ask(queries: Query[]) {
    const results = [];
    for (const query of queries) {
      const found = await search(query.text);
      results.push({ ...query, meters: errorMeters(query, found[0]), wrong: isConfidentlyWrong(query, found) });
    }
    return results;
  }
  const [clean, messy, invented] = [await ask(samples.clean), await ask(samples.messy), await ask(samples.invented)];
  const heldOut = (await ask(samples.heldOut)).map(({ meters }) => meters);
  const atTheDoor = (results: typeof clean) => share(results, ({ meters }) => meters <= AT_THE_DOOR_METERS);
  return {
    clean: atTheDoor(clean),
    messy: atTheDoor(messy),
    byKind: Object.fromEntries(
      Object.keys(CHANGES).map((kind) => [kind, atTheDoor(messy.filter(({ kinds }) => kinds.includes(kind)))]),
    ),
    heldOutMedianMeters: percentile(heldOut, 0.5),
    heldOut90thMeters: percentile(heldOut, 0.9),
    confidentlyWrong: share([...clean, ...messy, ...invented], ({ wrong }) => wrong),
  };
}
