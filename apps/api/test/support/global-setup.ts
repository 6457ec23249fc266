import type { TestProject } from "vitest/node";
import { scratchDatabase } from "./databases";

declare module "vitest" {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** One database serves the whole run, since every test makes a fleet of its own. */
export default async function setup(project: TestProject) {
  const { url, drop } = await scratchDatabase();
  project.provide("databaseUrl", url);
  return drop;
}
