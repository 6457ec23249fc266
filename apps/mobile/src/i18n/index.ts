export { useTranslation } from "react-i18next";
export { codeText } from "./code-text";
export { i18n } from "./i18n";
export { chooseLanguage, languageNames, restoreLanguage, useLanguage, useLanguageChoice } from "./language";
