import { defineConfig } from "vitest/config";

// A check of its own, so that `npm test` needs neither hledger nor Ledger.
export default defineConfig({
  test: { include: ["test/hledger/*.test.ts"], testTimeout: 120_000, hookTimeout: 120_000 },
});
