import type { ScreenDeclaration } from "../../navigation/screen";
import { BusinessScreen } from "./business-screen";
import { LocationScreen } from "./location-screen";
import { LocationsScreen } from "./locations-screen";

declare module "../../navigation/routes" {
  interface TabRoutes {
    Locations: undefined;
  }
  interface Routes {
    BusinessSetup: undefined;
    /** An id that no location has yet adds one. */
    Location: { id: string };
  }
}

export const businessScreens: ScreenDeclaration[] = [
  {
    name: "Locations",
    path: "locations",
    title: { en: "Locations", es: "Ubicaciones" },
    component: LocationsScreen,
    icon: "map-pin",
  },
  {
    name: "BusinessSetup",
    path: "business",
    title: { en: "Business", es: "Negocio" },
    component: BusinessScreen,
    setup: true,
  },
  { name: "Location", path: "locations/:id", title: { en: "Location", es: "Ubicación" }, component: LocationScreen },
];
