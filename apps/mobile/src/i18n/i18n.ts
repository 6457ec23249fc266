import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { strings } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: strings } },
  initAsync: false,
  // React never reads text as markup, and escaping would show "&amp;" in a customer's name.
  interpolation: { escapeValue: false },
});
