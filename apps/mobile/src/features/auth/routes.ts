import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

const invited = { invite: field.text(40).optional() };

export const authScreens = {
  SignIn: defineScreen({
    path: "sign-in",
    params: invited,
    access: "signedOut",
    load: async () => (await import("./screens/sign-in-screen")).SignInScreen,
  }),
  SignUp: defineScreen({
    path: "sign-up",
    params: invited,
    access: "signedOut",
    load: async () => (await import("./screens/sign-up-screen")).SignUpScreen,
  }),
  ResetPassword: defineScreen({
    path: "reset-password",
    params: { ...invited, identifier: field.text(254).optional(), recovery: field.flag.optional() },
    access: "signedOut",
    load: async () => (await import("./screens/reset-password-screen")).ResetPasswordScreen,
  }),
  ServerAddress: defineScreen({
    path: "server",
    params: invited,
    access: "signedOut",
    load: async () => (await import("./screens/server-address-screen")).ServerAddressScreen,
  }),
  Onboarding: defineScreen({
    path: "welcome",
    params: invited,
    access: "noFleet",
    load: async () => (await import("./screens/onboarding-screen")).OnboardingScreen,
  }),
};
