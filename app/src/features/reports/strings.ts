import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("reports", {
  reportJob: { en: "Report this job", es: "Reportar este empleo" },
  reportThread: { en: "Report this conversation", es: "Reportar esta conversación" },
  why: { en: "What's wrong?", es: "¿Cuál es el problema?" },
  scam: { en: "It looks like a scam", es: "Parece una estafa" },
  harassment: { en: "Harassment or threats", es: "Acoso o amenazas" },
  discrimination: { en: "Discrimination", es: "Discriminación" },
  wrong: { en: "Wrong or outdated details", es: "Datos incorrectos o desactualizados" },
  other: { en: "Something else", es: "Otra cosa" },
  details: { en: "Details", es: "Detalles" },
  staffWillRead: {
    en: "Our staff will read this conversation. The other side isn't told.",
    es: "Nuestro personal leerá esta conversación. No se avisa a la otra parte.",
  },
  send: { en: "Send report", es: "Enviar reporte" },
  thanks: { en: "Thanks. Our staff will look at it.", es: "Gracias. Nuestro personal lo revisará." },
});
