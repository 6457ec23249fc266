import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const authScreens = {
  SignIn: defineScreen({
    path: "sign-in",
    params: { invite: field.text(40).optional() },
    access: "signedOut",
    load: async () => (await import("./screens/sign-in-screen")).SignInScreen,
  }),
  SignUp: defineScreen({
    path: "sign-up",
    params: { invite: field.text(40).optional() },
    access: "signedOut",
    load: async () => (await import("./screens/sign-up-screen")).SignUpScreen,
  }),
  ResetPassword: defineScreen({
    path: "reset-password",
    access: "signedOut",
    load: async () => (await import("./screens/reset-password-screen")).ResetPasswordScreen,
  }),
  ServerAddress: defineScreen({
    path: "server",
    access: "signedOut",
    load: async () => (await import("./screens/server-address-screen")).ServerAddressScreen,
  }),
  Onboarding: defineScreen({
    path: "welcome",
    params: { invite: field.text(40).optional() },
    access: "noFleet",
    load: async () => (await import("./screens/onboarding-screen")).OnboardingScreen,
  }),
};
