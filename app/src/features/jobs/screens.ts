import type { ScreenDeclaration } from "../../navigation/screen";
import { JobDetailScreen } from "./detail/job-detail-screen";
import { FiltersScreen } from "./filters/filters-screen";
import { ListScreen } from "./list-screen";
import { MapScreen } from "./map/map-screen";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Map: undefined;
  }
  interface Routes {
    JobList: undefined;
    Filters: undefined;
    Job: { id: string };
  }
}

export const jobScreens: ScreenDeclaration[] = [
  { name: "Map", path: "map", title: { en: "Map", es: "Mapa" }, component: MapScreen, icon: "map", header: false },
  { name: "JobList", path: "list", title: { en: "Jobs near you", es: "Empleos cerca de ti" }, component: ListScreen },
  { name: "Filters", path: "filters", title: { en: "Filters", es: "Filtros" }, component: FiltersScreen },
  { name: "Job", path: "job/:id", title: { en: "Job", es: "Empleo" }, component: JobDetailScreen },
];
