import type { AxiosAdapter } from "axios";

export type Unsubscribe = () => void;

/** One file of a multipart body: its bytes in a browser, and on a phone the place that they are read from. */
export type UploadPart = File | { uri: string; name: string; type: string };

export type ServerAddress = {
  /** False in a browser, which talks to the server that served it. */
  changeable: boolean;
  /** Reads the stored address. The session does this once, before any request. */
  load(): Promise<void>;
  /** Such as "https://books.example.com". Empty on a phone that has been given none yet. */
  get(): string;
  set(address: string): Promise<void>;
};

export type TokenStorage = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Another tab signed in or out. */
  watch(listener: () => void): Unsubscribe;
};

export type Connectivity = {
  /** The device gained or lost its network, which is only a hint of whether the server can be reached. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
};

/** A write has reached the disk when it resolves, and rejects if it could not. */
export type OutboxStorage = {
  readAll(prefix: string): Promise<string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Runs `work` while nobody else, in this tab or another, holds the same name. */
  lock<Result>(name: "change" | "send", work: () => Promise<Result>): Promise<Result>;
  /** Another tab wrote or removed something. */
  watch(listener: () => void): Unsubscribe;
};

export type PhotoSource = "camera" | "library";

export type ImageSource = { uri: string; headers?: Record<string, string> };

export type PhotoFiles = {
  /** Gives up to `limit` pictures, which last only as long as the picker's cache. None if the user cancels. */
  pick(source: PhotoSource, limit: number): Promise<string[] | "denied">;
  /** Makes a picked picture a JPEG of a sensible size, and keeps it under `id` until it is removed. */
  keep(id: string, pickedUri: string): Promise<void>;
  list(): Promise<string[]>;
  uri(id: string): Promise<string | null>;
  part(id: string): Promise<UploadPart | null>;
  remove(id: string): Promise<void>;
  /** What an image needs to show a photo of the server's, which is fetched once however often it is shown. */
  view(source: ImageSource): Promise<ImageSource>;
  /** Empties the cache of photos that came from the server. */
  forgetViewed(): Promise<void>;
};

export type PickedDocument = { name: string; size: number; part: UploadPart };

/** Saving opens the share sheet on a phone, and is a download in a browser. */
export type Files = {
  saveText(file: { name: string; mimeType: string; text: string }): Promise<void>;
  saveResponse(name: string, response: Response): Promise<void>;
  pickDocument(): Promise<PickedDocument | null>;
};

export type TextSharing = {
  /** A browser copies the text instead, and the caller says so. */
  share(text: string): Promise<"shared" | "copied">;
  copy(text: string): Promise<void>;
};

/** `link` is a path in the app, such as "/vehicles/123". */
export type Notice = { id: string; title: string; body: string; link: string };
export type ScheduledNotice = Notice & { at: Date };
export type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";

export type Notifications = {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  replaceSchedule(notices: readonly ScheduledNotice[]): Promise<void>;
  showNow(notice: Notice): Promise<void>;
  /** Cancels the schedule and takes down what is showing. */
  clear(): Promise<void>;
  /** Also hears, once, of the tap that launched the app. */
  onTap(listener: (link: string) => void): Unsubscribe;
};

/** Everything that differs between a phone and a browser. */
export type Platform = {
  server: ServerAddress;
  http: AxiosAdapter;
  token: TokenStorage;
  connectivity: Connectivity;
  outboxStorage: OutboxStorage;
  photos: PhotoFiles;
  files: Files;
  text: TextSharing;
  notifications: Notifications;
  newId(): string;
};
