// Both come through this one module, which keeps the world's time zones and currencies out of the app's first load.
export { CreateFleetForm } from "./components/create-fleet-form";
export { FleetSettingsScreen } from "./screens/fleet-settings-screen";
