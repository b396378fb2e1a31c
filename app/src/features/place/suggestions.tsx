import { type GeocodeMatch, isApproximate } from "@local-job-map/core/contract/geocode";
import { useEffect, useState } from "react";
import { useRead } from "../../api/reads";
import { Stack } from "../../ui/layout";
import { ListRow } from "../../ui/list-row";
import { useStrings } from "./strings";

const PAUSE_MILLISECONDS = 200;
const FEWEST_CHARACTERS = 3;

interface MatchListProps {
  label: string;
  matches: GeocodeMatch[];
  onChoose(match: GeocodeMatch): void;
}

export function MatchList({ label, matches, onChoose }: MatchListProps) {
  const t = useStrings();
  const detailOf = ({ precision, inServiceArea }: GeocodeMatch) =>
    [isApproximate(precision) && t("approximate"), !inServiceArea && t("outside")].filter(Boolean).join(" · ");
  return (
    <Stack gap={0} role="group" aria-label={label}>
      {matches.map((match) => (
        <ListRow
          key={`${match.matchedAddress} ${match.lat} ${match.lng}`}
          icon="map-pin"
          title={match.matchedAddress}
          detail={detailOf(match)}
          onPress={() => onChoose(match)}
        />
      ))}
    </Stack>
  );
}

/** Completions, asked for when the typing pauses. A failure shows nothing, since the search itself will say why. */
export function Suggestions({ typed, onChoose }: { typed: string } & Pick<MatchListProps, "onChoose">) {
  const t = useStrings();
  const [query, setQuery] = useState("");
  useEffect(() => {
    const timer = setTimeout(setQuery, PAUSE_MILLISECONDS, typed.trim());
    return () => clearTimeout(timer);
  }, [typed]);

  const enabled = query.length >= FEWEST_CHARACTERS;
  const matches = useRead("geocode.suggest", { query }, { enabled, keep: false, keepPrevious: true }).data?.matches;
  if (!enabled || !matches?.length) return null;
  return <MatchList label={t("suggestions")} matches={matches} onChoose={onChoose} />;
}
