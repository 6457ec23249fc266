import type { Language } from "@waytally/shared";
import { toast } from "@/components/ui";
import { chooseLanguage, i18n } from "@/i18n";

/** A browser fetches a language when it is first chosen, which can fail. */
export function switchLanguage(choice: Language | null): void {
  chooseLanguage(choice).catch(() => toast.error(i18n.t("settings.language.failed")));
}
