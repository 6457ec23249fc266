export { leaveLooks, statusTones } from "./leave-looks";
