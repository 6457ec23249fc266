export type { NewEntry } from "./commands";
export type { Delivery } from "./deliver";
export { changedFields, draftOf, pickFields } from "./items";
export type { EntryDraft, EntryItem, OutboxItem, PhotoTarget, Refusal, StatusItem } from "./items";
export { startOutbox, type Outbox } from "./outbox";
export type { Clock } from "./sender";
export type { Owner } from "./shelf";
export { photoIdOf, sweepPhotos } from "./sweep-photos";
