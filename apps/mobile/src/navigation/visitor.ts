import { can, type Role } from "@waytally/shared";
import type { ScreenDefinition } from "./define-screen";

export type Visitor = "signedOut" | "noFleet" | Role;

export const isMember = (visitor: Visitor): visitor is Role => visitor !== "signedOut" && visitor !== "noFleet";

export const openTo =
  (visitor: Visitor) =>
  ({ access }: Pick<ScreenDefinition, "access">): boolean =>
    access === "signedOut" || access === "noFleet" ? access === visitor : isMember(visitor) && can(visitor, access);
