import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("home", {
  firstTitle: { en: "Where do you live?", es: "¿Dónde vives?" },
  privacy: {
    en: "We measure travel times from here. Employers never see your address, only your city and ZIP code when you apply.",
    es: "Medimos los tiempos de viaje desde aquí. Los empleadores nunca ven tu dirección, solo tu ciudad y código postal cuando te postulas.",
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
