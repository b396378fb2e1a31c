import { defineStrings } from "../../i18n/strings";

export const useStrings = defineStrings("business", {
  setupTitle: { en: "Set up your business", es: "Configura tu negocio" },
  name: { en: "Business name", es: "Nombre del negocio" },
  nameHint: { en: "Seekers see this on every posting.", es: "Aparece en todos tus anuncios." },
  renameReview: {
    en: "A new name sends your live postings back to review.",
    es: "Un nombre nuevo devuelve tus anuncios activos a revisión.",
  },
  address: { en: "Business address", es: "Dirección del negocio" },
  inside: { en: "This address is in our service area.", es: "Esta dirección está en nuestra zona de servicio." },
  outside: { en: "This address is outside our areas.", es: "Esta dirección está fuera de nuestras zonas." },
  next: { en: "Find the address", es: "Buscar la dirección" },
  confirm: { en: "Confirm the pin", es: "Confirmar el punto" },
  save: { en: "Save", es: "Guardar" },
  saved: { en: "Saved", es: "Guardado" },
  add: { en: "Add a location", es: "Agregar una ubicación" },
  notCovered: { en: "Outside our areas", es: "Sin cobertura" },
  locationName: { en: "Location name", es: "Nombre de la ubicación" },
  locationHint: {
    en: "For you and your spreadsheets, such as Downtown.",
    es: "Para ti y tus hojas de cálculo; por ejemplo, Centro.",
  },
  moveTitle: { en: "These postings move with it", es: "Estos anuncios se mudan con ella" },
  moveReview: { en: "Live ones go back to review.", es: "Los activos vuelven a revisión." },
  andMore: { en: "and more", es: "y más" },
  moved_one: { en: "Saved. {{count}} posting moved.", es: "Guardado. Se mudó {{count}} anuncio." },
  moved_other: { en: "Saved. {{count}} postings moved.", es: "Guardado. Se mudaron {{count}} anuncios." },
  retire: { en: "Retire this location", es: "Retirar esta ubicación" },
  retireText: {
    en: "You won't be able to post jobs there. Its past applicants stay.",
    es: "No podrás publicar empleos ahí. Sus solicitantes anteriores se conservan.",
  },
});
