import { outsideAreas } from "@local-job-map/core/contract/business";
import { useRef, useState } from "react";
import { usePhrase } from "../../i18n/language";
import { Banner } from "../../ui/banner";
import { type PickedPlace, PlacePicker, type PlacePickerHandle } from "../place/place-picker";
import { useStrings } from "./strings";

/** A business address and its pin, for a form. */
export function useAddress(saved?: PickedPlace) {
  const t = useStrings();
  const phrase = usePhrase();
  const picker = useRef<PlacePickerHandle>(null);
  const [place, setPlace] = useState(saved);
  return {
    place,
    /** With no pin yet, it looks up what has been typed and gives nothing. */
    confirmed() {
      if (place) return { address: place.address ?? "", lat: place.lat, lng: place.lng };
      picker.current?.find();
    },
    field: (
      <PlacePicker ref={picker} label={t("address")} purpose="business" value={place} onChange={setPlace}>
        {place?.inServiceArea && <Banner tone="good" text={t("inside")} />}
        {place?.inServiceArea === false && (
          <Banner tone="warn" title={t("outside")} text={phrase(outsideAreas.phrase)} />
        )}
      </PlacePicker>
    ),
  };
}
