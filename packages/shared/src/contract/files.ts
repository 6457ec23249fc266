import { defineRefusals, defineRoutes } from "./route";

export const fileRefusals = defineRefusals({});
export const importRoutes = defineRoutes({});
export const exportRoutes = defineRoutes({});
