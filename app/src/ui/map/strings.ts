import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("map", {
  home: { en: "Your home", es: "Tu casa" },
  markers: {
    en: "Jobs on the map. The arrow keys move between them.",
    es: "Empleos en el mapa. Las flechas te llevan de uno a otro.",
  },
  zoomIn: { en: "Zoom in", es: "Acercar" },
  zoomOut: { en: "Zoom out", es: "Alejar" },
  retry: { en: "Load the map again", es: "Volver a cargar el mapa" },
  cannotDraw: {
    en: "The map can't be shown right now. Everything else still works.",
    es: "No se puede mostrar el mapa ahora. Todo lo demás sigue funcionando.",
  },
});
