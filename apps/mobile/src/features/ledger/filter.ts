import { ledgerFilters, type LedgerFilter } from "@waytally/shared";

export type FilterProps = { filter: LedgerFilter; setFilter: (changes: LedgerFilter) => void };

export const noFilter: LedgerFilter = Object.fromEntries(Object.keys(ledgerFilters).map((name) => [name, undefined]));

export const isFiltered = (filter: LedgerFilter): boolean => Object.values(filter).some((value) => value !== undefined);
