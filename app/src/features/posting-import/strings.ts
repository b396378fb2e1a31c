import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("import", {
  intro: { en: "Post many jobs at once", es: "Publica muchos empleos a la vez" },
  how: {
    en: "Fill in the template with one job a row, then choose the file (CSV or .xlsx). You see a preview before anything is posted.",
    es: "Llena la plantilla con un empleo por fila y elige el archivo (CSV o .xlsx). Verás una vista previa antes de publicar.",
  },
  updates: {
    en: "A row with the location, title and schedule of an open posting updates it.",
    es: "Una fila con la ubicación, el puesto y el horario de un anuncio abierto lo actualiza.",
  },
  template: { en: "Download the template", es: "Descargar la plantilla" },
  choose: { en: "Choose a file", es: "Elegir un archivo" },
  chooseAnother: { en: "Choose the corrected file", es: "Elegir el archivo corregido" },
  other: { en: "Choose another file", es: "Elegir otro archivo" },
  ready_one: { en: "{{count}} row is ready", es: "{{count}} fila está lista" },
  ready_other: { en: "{{count}} rows are ready", es: "{{count}} filas están listas" },
  problems_one: { en: "{{count}} row has a problem", es: "{{count}} fila tiene un problema" },
  problems_other: { en: "{{count}} rows have problems", es: "{{count}} filas tienen problemas" },
  nothingImported: {
    en: "Nothing is imported until every row is right.",
    es: "No se importa nada hasta que todas las filas estén bien.",
  },
  row: { en: "Row {{line}}", es: "Fila {{line}}" },
  new: { en: "New", es: "Nuevo" },
  updated: { en: "Update", es: "Cambio" },
  unchanged: { en: "No change", es: "Sin cambios" },
  toReview: { en: "goes to review", es: "irá a revisión" },
  import_one: { en: "Import {{count}} job", es: "Importar {{count}} empleo" },
  import_other: { en: "Import {{count}} jobs", es: "Importar {{count}} empleos" },
  done_one: { en: "Imported {{count}} job", es: "Se importó {{count}} empleo" },
  done_other: { en: "Imported {{count}} jobs", es: "Se importaron {{count}} empleos" },
});
