import type { Role } from "@waytally/shared";

export type TestLogin = { role: Role; displayName: string; identifier: string; password: string };

const password = "waytally-dev";

export const testLogins: Record<Role, TestLogin> = {
  admin: { role: "admin", displayName: "Dana Ortiz", identifier: "owner@waytally.test", password },
  bookkeeper: { role: "bookkeeper", displayName: "Priya Shah", identifier: "books@waytally.test", password },
  driver: { role: "driver", displayName: "Marcus Bell", identifier: "driver@waytally.test", password },
};
