import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("home", {
  firstTitle: { en: "Where do you live?", es: "¿Dónde vives?" },
  private: { en: "Employers never see your address", es: "Los empleadores nunca ven tu dirección" },
  privacy: {
    en: "We use it to measure distance and travel time. When you apply, they get only your city and ZIP code.",
    es: "La usamos para medir distancias y tiempos de viaje. Cuando te postulas, solo reciben tu ciudad y tu código postal.",
  },
  address: { en: "Home address", es: "Dirección de tu casa" },
  radius: { en: "Show jobs within", es: "Mostrar empleos a" },
  miles_one: { en: "{{count}} mile", es: "{{count}} milla" },
  miles_other: { en: "{{count}} miles", es: "{{count}} millas" },
  outside: { en: "Outside our areas", es: "Fuera de nuestras zonas" },
  outsideText: {
    en: "You can still save this home, but for now we list jobs only in:",
    es: "Puedes guardar esta casa, pero por ahora solo tenemos empleos en:",
  },
  next: { en: "Continue", es: "Continuar" },
  confirm: { en: "Confirm home", es: "Confirmar mi casa" },
  save: { en: "Save", es: "Guardar" },
  saved: { en: "Home and radius saved", es: "Casa y radio guardados" },
});
