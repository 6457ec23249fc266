export { AddVehicleDialog } from "./components/add-vehicle-dialog";
