import { create } from "zustand";

/** `open` is set once a browser has fetched a newer release than the one that is running. */
export const useNewRelease = create<{ open: (() => void) | null }>(() => ({ open: null }));
