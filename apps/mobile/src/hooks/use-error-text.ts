import { codeText, useTranslation } from "@/i18n";
import { ApiError } from "@/services/api";

export const errorCode = (error: unknown): string => (error instanceof ApiError ? error.code : "unknown");

/** Words whatever a request threw. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => codeText(t, errorCode(error));
}
