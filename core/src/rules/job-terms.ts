import type { Phrase } from "./language";

export const CATEGORIES = ["retail", "healthcare", "restaurant", "trades", "warehouse", "office", "other"] as const;
export type Category = (typeof CATEGORIES)[number];

export const EMPLOYMENT_TYPES = ["fullTime", "partTime"] as const;
export type EmploymentType = (typeof EMPLOYMENT_TYPES)[number];

export const SHIFTS = ["morning", "afternoon", "evening", "overnight", "weekend"] as const;
export type Shift = (typeof SHIFTS)[number];

export const MINIMUM_AGES = [16, 18, 21] as const;
export type MinimumAge = (typeof MINIMUM_AGES)[number];

/** The app, the public page and the spreadsheet import all use these names. */
export const TERM_NAMES = {
  retail: { en: "Retail", es: "Tiendas" },
  healthcare: { en: "Healthcare", es: "Salud" },
  restaurant: { en: "Restaurant", es: "Restaurantes" },
  trades: { en: "Trades", es: "Oficios" },
  warehouse: { en: "Warehouse", es: "Almacén" },
  office: { en: "Office", es: "Oficina" },
  other: { en: "Other", es: "Otro" },
  hourly: { en: "Hourly", es: "Por hora" },
  salaried: { en: "Salaried", es: "Salario anual" },
  fullTime: { en: "Full-time", es: "Tiempo completo" },
  partTime: { en: "Part-time", es: "Medio tiempo" },
  morning: { en: "Morning", es: "Mañana" },
  afternoon: { en: "Afternoon", es: "Tarde" },
  evening: { en: "Evening", es: "Noche" },
  overnight: { en: "Overnight", es: "Madrugada" },
  weekend: { en: "Weekend", es: "Fin de semana" },
} satisfies Record<string, Phrase>;
