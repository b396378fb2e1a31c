import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("saved", {
  empty: { en: "Nothing saved yet", es: "Aún no has guardado nada" },
  emptyText: {
    en: "Tap the bookmark on a job to keep it here.",
    es: "Toca el marcador de un empleo para guardarlo aquí.",
  },
  browse: { en: "Open the map", es: "Abrir el mapa" },
  live: { en: "Live", es: "Activo" },
  closed: { en: "Closed", es: "Cerrado" },
  applied: { en: "Applied", es: "Solicitado" },
  pending: { en: "Pending", es: "Pendiente" },
  remove: { en: "Remove {{title}}", es: "Quitar {{title}}" },
  removed: { en: "Removed from Saved", es: "Se quitó de Guardados" },
  undo: { en: "Undo", es: "Deshacer" },
});
