import { registerRootComponent } from "expo";
import { App } from "@/app";
import { devicePlatform } from "@/platform";
import { registerServiceWorker } from "@/platform/service-worker";

registerRootComponent(() => <App platform={devicePlatform} />);
registerServiceWorker();
