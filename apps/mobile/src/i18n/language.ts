import AsyncStorage from "@react-native-async-storage/async-storage";
import { languages, type Language } from "@waytally/shared";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { create } from "zustand";
import { i18n } from "./i18n";

const STORAGE_KEY = "waytally.language";

/** Each language under its own name, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = { en: "English", zh: "简体中文", es: "Español" };

const translations = { zh: () => import("@/locales/zh"), es: () => import("@/locales/es") };

type LanguageState = {
  language: Language;
  /** What the user chose, or null while the app follows the device. */
  choice: Language | null;
};

const useLanguageStore = create<LanguageState>(() => ({ language: "en", choice: null }));

const asLanguage = (code: string | null): Language | null => languages.find((language) => language === code) ?? null;

function deviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => asLanguage(locale.languageCode))
      .find(Boolean) ?? "en"
  );
}

async function apply(choice: Language | null): Promise<void> {
  const language = choice ?? deviceLanguage();
  if (language !== "en") i18n.addResourceBundle(language, "translation", (await translations[language]()).strings);
  await i18n.changeLanguage(language);
  if (Platform.OS === "web") document.documentElement.lang = language;
  useLanguageStore.setState({ language, choice });
}

export async function restoreLanguage(): Promise<void> {
  await apply(asLanguage(await AsyncStorage.getItem(STORAGE_KEY)));
}

/** Switches the app's language and remembers it. Null goes back to the device's. */
export async function chooseLanguage(choice: Language | null): Promise<void> {
  await apply(choice);
  await AsyncStorage.setItem(STORAGE_KEY, choice ?? "");
}

export const useLanguage = (): Language => useLanguageStore((state) => state.language);
export const useLanguageChoice = (): Language | null => useLanguageStore((state) => state.choice);
