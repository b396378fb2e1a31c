import { IMPORT_COLUMNS } from "@local-job-map/core/contract/posting-import";
import type { Language } from "@local-job-map/core/rules/language";

const EXAMPLE = {
  en: [
    "Cashier",
    "Retail",
    "Hourly",
    "18.50",
    "21",
    "Weekdays, 4 to 8 pm",
    "Help customers at the register.",
    "Yes",
    "Paid sick time",
  ],
  es: [
    "Cajero o cajera",
    "Tiendas",
    "Por hora",
    "18.50",
    "21",
    "Entre semana, de 4 a 8 p. m.",
    "Atiende a clientes en la caja.",
    "Sí",
    "Días de enfermedad pagados",
  ],
};
const LOCATION_COLUMN = Object.keys(IMPORT_COLUMNS).indexOf("location");

/** A leading apostrophe keeps a spreadsheet from running a name such as "=Main". The import ignores it. */
const cell = (text: string) => `"${text.replace(/^[=+@-]/, "'$&").replaceAll('"', '""')}"`;

/** The header and one example row, with the byte-order mark that Excel needs to read UTF-8. */
export function templateCsv(language: Language, locationName: string): string {
  const example = [...EXAMPLE[language], ""];
  example.splice(LOCATION_COLUMN, 0, locationName);
  const rows = [Object.values(IMPORT_COLUMNS).map((name) => name[language]), example];
  return `\uFEFF${rows.map((row) => `${row.map(cell).join()}\r\n`).join("")}`;
}
