import { addressNotFound } from "@local-job-map/core/contract/geocode";
import { SERVICE_AREAS } from "@local-job-map/core/rules/service-areas";
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useOnline } from "../../api/connectivity";
import { usePhrase } from "../../i18n/language";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import type { Focusable } from "../../ui/field";
import { IconButton } from "../../ui/icon-button";
import { Row, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/list-row";
import { Heading, Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import type { PickedPlace } from "./picked-place";
import { PinMap } from "./pin-map";
import { useStrings } from "./strings";
import { MatchList, Suggestions } from "./suggestions";
import { useLookup } from "./use-lookup";

export type { PickedPlace };

export interface PlacePickerHandle {
  /** Looks up what has been typed, as Enter does. */
  find(): void;
}

interface PlacePickerProps {
  label: string;
  /** A business needs a street address, which a device's position doesn't give. */
  purpose: "home" | "business";
  /** Undefined while the typed address has no pin. */
  value: PickedPlace | undefined;
  onChange(place: PickedPlace | undefined): void;
  error?: string;
  /** Draws a circle around the pin. */
  radiusMiles?: number;
  /** Stands between the field and the map: a note on the place. */
  children?: ReactNode;
  ref?: Ref<PlacePickerHandle>;
}

/** An address field, and the pin that a person checks or moves. */
export function PlacePicker({ label, purpose, value, onChange, error, radiusMiles, children, ref }: PlacePickerProps) {
  const t = useStrings();
  const phrase = usePhrase();
  const online = useOnline();
  const field = useRef<Focusable>(null);
  const [typed, setTyped] = useState("");
  const [picks, setPicks] = useState(0);
  const text = value ? (value.address ?? "") : typed;

  const { lookup, ...find } = useLookup((place) => {
    Keyboard.dismiss();
    setPicks((count) => count + 1);
    onChange(place);
  });
  const { step } = lookup;
  const search = () => value ?? find.search(text);
  useImperativeHandle(ref, () => ({ find: search }));

  const mustType = step === "denied" || step === "unavailable" || step === "empty";
  useEffect(() => {
    if (mustType) field.current?.focus();
  }, [mustType]);

  const ownError = step === "notFound" ? phrase(addressNotFound.phrase) : step === "empty" ? t("typeFirst") : undefined;
  return (
    <Stack gap={8}>
      <TextField
        ref={(control) => {
          field.current = control;
        }}
        label={label}
        kind="address"
        placeholder={t("example")}
        enterKeyHint="search"
        value={text}
        error={ownError ?? error}
        onChange={(next) => {
          setTyped(next);
          find.typing();
          if (value) onChange(undefined);
        }}
        onSubmit={search}
        trailing={!value && <IconButton icon="search" label={t("find")} color="accent" onPress={search} />}
      />
      {step === "typing" && online && <Suggestions typed={text} onChoose={find.choose} />}
      {step === "searching" && (
        <Text role="status" variant="small" color="muted">
          {t("searching")}
        </Text>
      )}
      {step === "which" && (
        <Stack gap={0} padY={8} aria-live="polite">
          <Heading>{t("which")}</Heading>
          <MatchList label={t("which")} matches={lookup.matches} onChoose={find.choose} />
        </Stack>
      )}
      {step === "notFound" && (
        <Banner tone="neutral" text={t("notFoundHelp")}>
          <Button
            label={t("byHand")}
            icon="map-pin"
            variant="secondary"
            compact
            onPress={() => find.placeByHand(text)}
          />
        </Banner>
      )}
      {step === "whichArea" && (
        <Stack gap={0} padY={8} aria-live="polite">
          <Heading>{t("whichArea")}</Heading>
          {SERVICE_AREAS.map(({ id, name, center }) => (
            <ListRow key={id} icon="map" title={phrase(name)} onPress={() => find.chooseArea(text, center)} />
          ))}
        </Stack>
      )}
      {step === "failed" && (
        <Banner tone="bad" text={lookup.error.fields[0]?.message ?? lookup.error.message}>
          <Button label={t("retry")} variant="secondary" compact onPress={lookup.retry} />
        </Banner>
      )}
      {!online && !value && step !== "failed" && <Banner tone="warn" icon="wifi-off" text={t("offline")} />}
      {(step === "denied" || step === "unavailable") && <Banner tone="warn" text={t(step)} />}
      {purpose === "home" && (
        <Row>
          <Button
            label={t("useLocation")}
            icon="locate-fixed"
            variant="quiet"
            compact
            busy={step === "locating"}
            onPress={find.locate}
          />
        </Row>
      )}
      {children}
      {value && (
        <PinMap
          key={picks}
          place={value}
          radiusMiles={radiusMiles}
          onMove={(point) => find.move(value, point, onChange)}
        />
      )}
    </Stack>
  );
}
