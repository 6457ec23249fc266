import { routes } from "@waytally/shared";
import { bind } from "./bindings";

export const fileBindings = [...bind(routes.imports, {}), ...bind(routes.exports, {})];
