import { defineScreen } from "@/navigation/define-screen";

export const settingsScreens = {
  FleetSettings: defineScreen({
    path: "fleet-settings",
    access: "fleet.manage",
    tab: "More",
    load: async () => (await import("./fleet-forms")).FleetSettingsScreen,
  }),
  Language: defineScreen({
    path: "language",
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/language-screen")).LanguageScreen,
  }),
  Password: defineScreen({
    path: "password",
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/password-screen")).PasswordScreen,
  }),
  Devices: defineScreen({
    path: "devices",
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/devices-screen")).DevicesScreen,
  }),
  DeleteAccount: defineScreen({
    path: "delete-account",
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/delete-account-screen")).DeleteAccountScreen,
  }),
};
