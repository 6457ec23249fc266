import { routes } from "@waytally/shared";
import { useState } from "react";
import { useLanguage } from "@/i18n";
import { callApi } from "@/services/api";

export type CodeSender = {
  /** The address that the last code went to. */
  sentTo: string | undefined;
  send: (identifier: string) => Promise<void>;
  /** Goes back to the step of sending, as another address needs a code of its own. */
  startOver: () => void;
};

export function useCodeSender(): CodeSender {
  const language = useLanguage();
  const [sentTo, setSentTo] = useState<string>();
  return {
    sentTo,
    startOver: () => setSentTo(undefined),
    async send(identifier) {
      await callApi(routes.auth.otp, { identifier, language });
      setSentTo(identifier);
    },
  };
}
