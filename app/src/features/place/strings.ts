import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("place", {
  example: { en: "Street, city and ZIP code", es: "Calle, ciudad y código postal" },
  find: { en: "Find address", es: "Buscar dirección" },
  typeFirst: { en: "Type an address first.", es: "Primero escribe una dirección." },
  searching: { en: "Looking it up…", es: "Buscando…" },
  suggestions: { en: "Suggestions", es: "Sugerencias" },
  which: { en: "Which one do you mean?", es: "¿A cuál te refieres?" },
  whichArea: { en: "Which area is it in?", es: "¿En qué zona está?" },
  outside: { en: "Outside our areas", es: "Fuera de nuestras zonas" },
  approximate: { en: "Approximate", es: "Aproximada" },
  notFoundHelp: {
    en: "Check the spelling and add the city or ZIP code, or show us on the map.",
    es: "Revisa cómo está escrita y agrega la ciudad o el código postal, o señálala en el mapa.",
  },
  byHand: { en: "Place the pin myself", es: "Colocar el marcador yo" },
  retry: { en: "Try again", es: "Reintentar" },
  offline: {
    en: "Finding an address needs a connection. What you type stays here.",
    es: "Para buscar una dirección necesitas conexión. Lo que escribas se queda aquí.",
  },

  useLocation: { en: "Use my location", es: "Usar mi ubicación" },
  denied: {
    en: "We don't have permission to use your location. Type your address instead.",
    es: "No tenemos permiso para usar tu ubicación. Escribe tu dirección.",
  },
  unavailable: {
    en: "We couldn't get your location. Type your address instead.",
    es: "No pudimos obtener tu ubicación. Escribe tu dirección.",
  },

  map: { en: "Map for checking the pin", es: "Mapa para revisar el marcador" },
  pin: {
    en: "Pin. Drag it, tap the map or use the arrow keys to move it.",
    es: "Marcador. Para moverlo, arrástralo, toca el mapa o usa las flechas.",
  },
  check: {
    en: "Not quite? Tap the map or drag the pin.",
    es: "¿No es ahí? Toca el mapa o arrastra el marcador.",
  },
  move: {
    en: "Tap the right spot, or drag the pin.",
    es: "Toca el lugar correcto o arrastra el marcador.",
  },
  streetNotFound: { en: "We couldn't find that street.", es: "No encontramos esa calle." },
  near: { en: "Near {{place}}.", es: "Cerca de {{place}}." },

  saved: { en: "Your saved pin", es: "Tu marcador guardado" },
  address: { en: "We found this address", es: "Encontramos esta dirección" },
  interpolated: { en: "Estimated from the numbers nearby", es: "Estimada según los números cercanos" },
  street: { en: "Approximate: somewhere on this street", es: "Aproximada: en algún punto de esta calle" },
  zip: { en: "Approximate: the middle of the ZIP code", es: "Aproximada: el centro del código postal" },
  city: { en: "Approximate: the middle of town", es: "Aproximada: el centro de la ciudad" },
  device: { en: "Where you are now", es: "Donde estás ahora" },
  "rough-device": { en: "Approximate: roughly where you are", es: "Aproximada: más o menos donde estás" },
  unplaced: { en: "Show us where it is", es: "Señala dónde está" },
  moved: { en: "Pin placed by you", es: "Marcador colocado por ti" },
});
