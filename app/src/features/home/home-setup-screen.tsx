import { procedures } from "@local-job-map/core/contract";
import { type Home, RADIUS_MILES } from "@local-job-map/core/contract/home";
import { SERVICE_AREAS } from "@local-job-map/core/rules/service-areas";
import { useRef, useState } from "react";
import type { ReadName } from "../../api/procedures";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/user";
import { useWrite } from "../../api/writes";
import { usePhrase } from "../../i18n/language";
import { useHeader } from "../../navigation/header";
import { useGo } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { QueryWait } from "../../ui/query-state";
import { Screen } from "../../ui/screen";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { toast } from "../../ui/toast";
import { type PickedPlace, PlacePicker, type PlacePickerHandle } from "../place/place-picker";
import { useStrings } from "./strings";

export function HomeSetupScreen() {
  const t = useStrings();
  const [firstTime] = useState(!useUser().setUp);
  const read = useRead("home.get", {}, { enabled: !firstTime });
  useHeader({ title: firstTime ? t("firstTitle") : undefined });
  if (firstTime) return <HomeForm saved={null} />;
  if (read.data) return <HomeForm saved={read.data.home} />;
  return (
    <Screen>
      <QueryWait query={read} shape="page" />
    </Screen>
  );
}

/** Nearly all that a seeker reads is measured from home. */
const EVERY_READ = procedures.filter(({ kind }) => kind === "read").map(({ name }) => name as ReadName);

const addressOf = ({ street, city, state, zip }: Home) =>
  [street, city, `${state} ${zip}`.trim()].filter(Boolean).join(", ") || undefined;

function HomeForm({ saved }: { saved: Home | null }) {
  const t = useStrings();
  const go = useGo();
  const picker = useRef<PlacePickerHandle>(null);
  const [savedPlace] = useState<PickedPlace | undefined>(saved ? { ...saved, address: addressOf(saved) } : undefined);
  const [place, setPlace] = useState(savedPlace);
  const [radiusMiles, setRadiusMiles] = useState(saved?.radiusMiles ?? RADIUS_MILES.default);
  const write = useWrite("home.set", { refreshes: EVERY_READ });

  function submit() {
    if (!place) return picker.current?.find();
    const { lat, lng } = place;
    // With no address and the same pin, the server leaves the home as it is.
    const address = place === savedPlace ? undefined : place.address;
    write.mutate(
      { address, lat, lng, radiusMiles },
      {
        onSuccess() {
          if (saved) toast(t("saved"), { tone: "good" });
          go.back();
        },
      },
    );
  }

  const footer = (
    <>
      <Banner tone="bad" text={write.error?.fields[0]?.message ?? write.error?.message} />
      <Button label={t(place ? (saved ? "save" : "confirm") : "next")} busy={write.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <PlacePicker
        ref={picker}
        label={t("address")}
        purpose="home"
        value={place}
        onChange={setPlace}
        radiusMiles={radiusMiles}
      >
        {place && !place.inServiceArea && <OutsideAreas />}
      </PlacePicker>
      <Slider
        label={t("radius")}
        value={radiusMiles}
        onChange={setRadiusMiles}
        min={RADIUS_MILES.min}
        max={RADIUS_MILES.max}
        format={(count) => t("miles", { count })}
      />
      <Banner tone="accent" icon="lock" title={t("private")} text={t("privacy")} />
    </Screen>
  );
}

function OutsideAreas() {
  const t = useStrings();
  const phrase = usePhrase();
  return (
    <Banner tone="warn" title={t("outside")} text={t("outsideText")}>
      {SERVICE_AREAS.map(({ id, name }) => (
        <Row key={id} align="start">
          <Text variant="small" aria-hidden>
            •
          </Text>
          <Text variant="small" grow>
            {phrase(name)}
          </Text>
        </Row>
      ))}
    </Banner>
  );
}
