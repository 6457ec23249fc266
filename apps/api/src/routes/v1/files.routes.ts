import type { Binding } from "./bindings";

export const fileBindings: Binding[] = [];
