import { routes } from "@waytally/shared";
import { exportService } from "../../services/exports/exports.service";
import { importService } from "../../services/imports/imports.service";
import { bind } from "./bindings";

export const fileBindings = [...bind(routes.imports, importService), ...bind(routes.exports, exportService)];
