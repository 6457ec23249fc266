import { hash } from "node:crypto";

export const digest = (content: string | Buffer): string => hash("sha256", content);
