import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("account", {
  seeker: { en: "Job seeker", es: "Busca empleo" },
  employer: { en: "Employer", es: "Empleador" },
  reviewer: { en: "Reviewer", es: "Revisor" },
  editName: { en: "Edit your name", es: "Editar tu nombre" },
  name: { en: "Your name", es: "Tu nombre" },
  save: { en: "Save", es: "Guardar" },

  search: { en: "Your search", es: "Tu búsqueda" },
  home: { en: "Home and radius", es: "Casa y radio" },
  homeDetail: { en: "{{place}} · within {{miles}}", es: "{{place}} · hasta {{miles}}" },
  alerts: { en: "Job alerts", es: "Alertas de empleo" },
  alertsDetail: { en: "Hear about new jobs near you", es: "Entérate de empleos nuevos cerca de ti" },
  business: { en: "Your business", es: "Tu negocio" },
  businessName: { en: "Business name", es: "Nombre del negocio" },

  settings: { en: "Settings", es: "Ajustes" },
  language: { en: "Language", es: "Idioma" },
  mail: { en: "Email me updates", es: "Recibir avisos por correo" },
  mailHint: {
    en: "Sign-in codes arrive even when this is off.",
    es: "Los códigos de acceso llegan aunque lo desactives.",
  },
  push: { en: "Notifications on this phone", es: "Notificaciones en este teléfono" },
  on: { en: "On", es: "Activadas" },
  off: { en: "Off", es: "Desactivadas" },

  security: { en: "Privacy and security", es: "Privacidad y seguridad" },
  changePassword: { en: "Change password", es: "Cambiar la contraseña" },
  changePasswordText: {
    en: "To be sure it's you, we'll send a code to {{email}}.",
    es: "Para confirmar que eres tú, enviaremos un código a {{email}}.",
  },
  sendCode: { en: "Email me a code", es: "Enviarme un código" },
  passwordSaved: { en: "Password saved.", es: "Contraseña guardada." },
  download: { en: "Download my data", es: "Descargar mis datos" },
  downloadFailed: {
    en: "The file couldn't be saved. Try again.",
    es: "No se pudo guardar el archivo. Inténtalo de nuevo.",
  },

  signOut: { en: "Sign out", es: "Cerrar sesión" },
  unsent_one: { en: "{{count}} change hasn't been sent", es: "{{count}} cambio no se ha enviado" },
  unsent_other: { en: "{{count}} changes haven't been sent", es: "{{count}} cambios no se han enviado" },
  unsentText: {
    en: "Signing out erases unsent saves, applications and messages from this device.",
    es: "Al cerrar sesión se borran de este dispositivo los guardados, las solicitudes y los mensajes sin enviar.",
  },
  signOutAnyway: { en: "Sign out anyway", es: "Cerrar sesión de todos modos" },
  stay: { en: "Stay signed in", es: "Seguir con la sesión" },

  delete: { en: "Delete account", es: "Eliminar la cuenta" },
  deleteTitle: { en: "Delete your account?", es: "¿Eliminar tu cuenta?" },
  seekerLoses: {
    en: "Your home, saved jobs and alerts are removed, and your name and messages are erased from your applications. This can't be undone.",
    es: "Se eliminan tu casa, tus empleos guardados y tus alertas, y se borran tu nombre y tus mensajes de tus solicitudes. No se puede deshacer.",
  },
  employerLoses: {
    en: "Your postings and their applications close, and your drafts are removed. This can't be undone.",
    es: "Se cierran tus anuncios y sus solicitudes, y se eliminan tus borradores. No se puede deshacer.",
  },
  reviewerLoses: {
    en: "You lose access to the Review Queue. This can't be undone.",
    es: "Perderás el acceso a la cola de revisión. No se puede deshacer.",
  },
  deleteConfirm: { en: "Delete for good", es: "Eliminar para siempre" },
  deleted: { en: "Your account has been deleted.", es: "Tu cuenta se eliminó." },
});
