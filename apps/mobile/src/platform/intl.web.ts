// A browser's own Intl is complete.
export {};
