/** With a path it is on the server, and `id` is the server's. Without one it is a file on this device. */
export type Photo = { id: string; path: string | null };

export const sentPhoto = (path: string): Photo => ({ id: path.slice(path.lastIndexOf("/") + 1), path });
export const unsentPhoto = (id: string): Photo => ({ id, path: null });
