import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("applications", {
  message: { en: "Your message", es: "Tu mensaje" },
  messageHint: {
    en: "A few lines are enough: who you are, and when you can work.",
    es: "Bastan unas líneas: quién eres y cuándo puedes trabajar.",
  },
  phone: { en: "Phone", es: "Teléfono" },
  sharedTitle: { en: "What the employer sees", es: "Lo que ve el empleador" },
  shared: {
    en: "Your name ({{name}}), your area ({{area}}) and what you write here. Never your street, age or email.",
    es: "Tu nombre ({{name}}), tu zona ({{area}}) y lo que escribas aquí. Nunca tu calle, tu edad ni tu correo.",
  },
  send: { en: "Send application", es: "Enviar solicitud" },
  queued: { en: "We'll send it when you're back online.", es: "La enviaremos cuando vuelvas a tener conexión." },
  seeApplications: { en: "See my applications", es: "Ver mis solicitudes" },

  empty: { en: "No applications yet", es: "Aún no tienes solicitudes" },
  emptyText: {
    en: "Jobs that you apply to, and their replies, show up here.",
    es: "Aquí verás los empleos que solicites y sus respuestas.",
  },
  browse: { en: "Open the map", es: "Abrir el mapa" },
  pending: { en: "Pending", es: "Pendiente" },
  notSent: { en: "Not sent", es: "No se envió" },
  retry: { en: "Try again", es: "Reintentar" },
  discard: { en: "Discard", es: "Descartar" },
  unread_one: { en: "{{count}} unread", es: "{{count}} sin leer" },
  unread_other: { en: "{{count}} unread", es: "{{count}} sin leer" },

  deleted: { en: "Deleted account", es: "Cuenta eliminada" },
  noApplicants: { en: "No applicants yet", es: "Aún no hay solicitantes" },
  noApplicantsText: {
    en: "We'll tell you when someone applies.",
    es: "Te avisaremos cuando alguien envíe una solicitud.",
  },
  noneMatch: { en: "No applicants match", es: "Ningún solicitante coincide" },
  showAll: { en: "Show all", es: "Ver todos" },
  status: { en: "Status", es: "Estado" },
  all: { en: "All", es: "Todos" },
  new: { en: "New", es: "Nueva" },
  location: { en: "Location", es: "Ubicación" },
  allLocations: { en: "All locations", es: "Todas las ubicaciones" },
  export: { en: "Export to CSV", es: "Exportar a CSV" },
});
