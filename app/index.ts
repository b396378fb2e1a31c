import { registerRootComponent } from "expo";
import { App } from "./src/app";
import { registerServiceWorker } from "./src/platform/service-worker";

registerRootComponent(App);
registerServiceWorker();
