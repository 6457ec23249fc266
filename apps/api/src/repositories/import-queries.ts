export type ImportQueries = Record<string, never>;
