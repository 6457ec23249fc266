import { registerRootComponent } from "expo";
import { App } from "@/app";
import { devPlatform } from "./dev-platform";
import { SwitchPanel } from "./switch-panel";
import { TestLogins } from "./test-logins";

registerRootComponent(() => <App platform={devPlatform} signInExtra={<TestLogins />} overlay={<SwitchPanel />} />);
