export { AddDriverDialog } from "./components/add-driver-dialog";
