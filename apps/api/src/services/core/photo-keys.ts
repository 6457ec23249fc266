import { API_PREFIX } from "@waytally/shared";

export type PhotoOwner = { resource: "entries" | "orders"; id: string };

export const photoFolder = (fleetId: string, { resource, id }: PhotoOwner): string => `${fleetId}/${resource}/${id}`;

export function photoKey(fleetId: string, owner: PhotoOwner, photoId: string, size: "full" | "thumb"): string {
  return `${photoFolder(fleetId, owner)}/${photoId}${size === "thumb" ? ".thumb" : ""}.jpg`;
}

export function photoPaths(resource: PhotoOwner["resource"], record: { id: string; photoIds: string[] }): string[] {
  return record.photoIds.map((photoId) => `${API_PREFIX}/${resource}/${record.id}/photos/${photoId}`);
}
