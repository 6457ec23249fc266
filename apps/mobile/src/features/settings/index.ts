import { onDemand } from "@/lib/on-demand";

export { useDeleteAccount } from "./hooks/use-delete-account";
export { switchLanguage } from "./switch-language";

export const CreateFleetForm = onDemand(async () => (await import("./fleet-forms")).CreateFleetForm);
