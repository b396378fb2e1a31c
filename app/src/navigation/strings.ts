import { defineStrings } from "../i18n/strings";

export const useStrings = defineStrings("navigation", {
  tabs: { en: "Main", es: "Principal" },
  account: { en: "Account", es: "Cuenta" },
  demo: { en: "Demo", es: "Demostración" },
  samples: { en: "Demo: businesses and jobs are samples", es: "Demo: negocios y empleos de ejemplo" },
  notSent: { en: "Not sent. {{reason}}", es: "No se envió. {{reason}}" },
  crashTitle: { en: "Something went wrong", es: "Algo salió mal" },
  crashText: {
    en: "Check your connection and try again. Anything waiting to be sent is safe.",
    es: "Revisa tu conexión y vuelve a intentarlo. Lo que falta por enviar está a salvo.",
  },
  retry: { en: "Try again", es: "Reintentar" },
});
