import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("sign-in", {
  headline: { en: "Jobs you can actually get to", es: "Empleos a los que sí puedes llegar" },
  pitch: {
    en: "See the pay and the minutes from your door, on foot, by bike, bus or car.",
    es: "Mira el pago y los minutos desde tu casa, a pie, en bici, autobús o auto.",
  },
  createAccount: { en: "Create an account", es: "Crear una cuenta" },
  signIn: { en: "Sign in", es: "Iniciar sesión" },
  privateTitle: { en: "Your address stays private", es: "Tu dirección es privada" },
  privateText: {
    en: "Employers see only your city and ZIP.",
    es: "Los empleadores solo ven tu ciudad y código postal.",
  },
  ageTitle: { en: "Start at 16", es: "Empieza a los 16" },
  ageText: { en: "No résumé. Apply with a short message.", es: "Sin currículum. Postúlate con un mensaje corto." },
  areasTitle: { en: "Where we are", es: "Dónde estamos" },

  demoTitle: { en: "Try it with one tap", es: "Pruébala con un toque" },
  demoHint: {
    en: "Pick a city to look for work. The businesses and jobs are samples.",
    es: "Elige una ciudad para buscar empleo. Los negocios y empleos son de ejemplo.",
  },
  sampleSeeker: { en: "Sample seeker in {{city}}", es: "Candidato demo en {{city}}" },
  sampleEmployer: { en: "Sample employer", es: "Empleador demo" },
  sampleReviewer: { en: "Sample reviewer", es: "Revisor demo" },

  terms: { en: "Terms", es: "Términos" },
  privacy: { en: "Privacy", es: "Privacidad" },
  contact: { en: "Contact", es: "Contacto" },

  stepYou: { en: "About you", es: "Tus datos" },
  stepCode: { en: "Code", es: "Código" },
  stepHome: { en: "Your home", es: "Tu casa" },
  stepBusiness: { en: "Your business", es: "Tu negocio" },
  role: { en: "What brings you here?", es: "¿Qué quieres hacer?" },
  seeker: { en: "Find a job", es: "Buscar empleo" },
  employer: { en: "Hire people", es: "Contratar" },
  minimumAge: { en: "Ages {{age}} and up", es: "Desde los {{age}} años" },
  name: { en: "Your name", es: "Tu nombre" },
  birthDate: { en: "Birth date", es: "Fecha de nacimiento" },
  birthDateHint: {
    en: "Only to check your age. It's never shown, and can't be changed later.",
    es: "Solo para comprobar tu edad. Nunca se muestra y no se puede cambiar después.",
  },
  email: { en: "Email", es: "Correo electrónico" },
  agreement: {
    en: "By creating an account you accept the terms and the privacy notice.",
    es: "Al crear una cuenta aceptas los términos y el aviso de privacidad.",
  },
  sendCode: { en: "Email me a code", es: "Enviarme un código" },

  password: { en: "Password", es: "Contraseña" },
  forgot: { en: "Forgot your password?", es: "¿Olvidaste tu contraseña?" },
  or: { en: "or", es: "o" },
  expired: {
    en: "Your session ended. Sign in again, and anything unsent will go out.",
    es: "Tu sesión terminó. Vuelve a entrar y se enviará lo que quedó pendiente.",
  },
  unreachable: { en: "Can't sign in right now", es: "No se puede iniciar sesión ahora" },
  retrying: {
    en: "We can't reach the server. We'll keep trying.",
    es: "No podemos conectar con el servidor. Seguiremos intentándolo.",
  },

  sentTo: {
    en: "We sent a six-digit code to {{email}}. It works for ten minutes.",
    es: "Enviamos un código de seis dígitos a {{email}}. Sirve durante diez minutos.",
  },
  inLogTitle: { en: "Your code is in the server's log", es: "Tu código está en el registro del servidor" },
  inLogText: {
    en: "This server doesn't send mail. Look in its terminal for the line with {{email}}.",
    es: "Este servidor no envía correo. Busca en su terminal la línea con {{email}}.",
  },
  code: { en: "Six-digit code", es: "Código de seis dígitos" },
  resend: { en: "Send a new code", es: "Enviar otro código" },
  resent: { en: "We sent a new code.", es: "Enviamos un código nuevo." },
  optionalPasswordHint: {
    en: "8 characters or more. Without one, you sign in with a code.",
    es: "8 caracteres o más. Sin contraseña, entras con un código.",
  },
  newPassword: { en: "New password", es: "Contraseña nueva" },
  newPasswordHint: {
    en: "8 characters or more. Your other devices will be signed out.",
    es: "8 caracteres o más. Se cerrará la sesión en tus otros dispositivos.",
  },
  finishSignUp: { en: "Create my account", es: "Crear mi cuenta" },
  savePassword: { en: "Save password", es: "Guardar contraseña" },
  hadAccount: {
    en: "This email already had an account, so we signed you in to it.",
    es: "Este correo ya tenía una cuenta, así que entraste en ella.",
  },
  noCodeTitle: { en: "No code is waiting", es: "No hay un código pendiente" },
  noCodeText: {
    en: "A code works for ten minutes. Ask for a new one.",
    es: "Un código sirve diez minutos. Pide uno nuevo.",
  },
  startAgain: { en: "Start again", es: "Volver a empezar" },
});
