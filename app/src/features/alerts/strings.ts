import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("alerts", {
  create: { en: "Tell me about new jobs like this", es: "Avísame de empleos nuevos como estos" },
  created: { en: "We'll tell you, at most once a day.", es: "Te avisaremos, como máximo una vez al día." },
  manage: { en: "Alerts", es: "Alertas" },
  everything: { en: "Every job in your radius", es: "Todos los empleos de tu radio" },
  about: {
    en: "One email and one notification a day at most, and never the same job twice.",
    es: "Como máximo un correo y una notificación al día, y nunca el mismo empleo dos veces.",
  },
  mailOff: {
    en: "Email is off in Account, so alerts come only as notifications.",
    es: "El correo está apagado en Cuenta, así que las alertas solo llegan como notificaciones.",
  },
  remove: { en: "Remove the alert for {{search}}", es: "Quitar la alerta de {{search}}" },
  empty: { en: "No alerts yet", es: "Aún no tienes alertas" },
  emptyText: {
    en: "Set your filters, then ask to be told about new jobs like them.",
    es: "Elige tus filtros y pide que te avisemos de empleos nuevos como esos.",
  },
  setFilters: { en: "Set filters", es: "Elegir filtros" },
});
