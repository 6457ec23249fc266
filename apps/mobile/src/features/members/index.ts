export { AddDriverDialog } from "./components/add-driver-dialog";
export { PersonCard } from "./components/person-card";
