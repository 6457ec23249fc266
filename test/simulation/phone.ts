import { Mutex } from "async-mutex";
import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { request } from "../../apps/mobile/src/services/api/request";
import { startOutbox, type Outbox, type OutboxItem, type Owner } from "../../apps/mobile/src/services/outbox";
import type { Dice } from "./dice";

const wire = getAdapter("fetch");

/** A phone with a poor signal, a full disk now and then and a dying battery, running the app's own outbox and client. */
export class Phone {
  readonly disk = new Map<string, string>();
  readonly photoFiles = new Map<string, File>();
  /** How often each kind of trouble has happened. */
  readonly met: Record<string, number> = {};
  items: readonly OutboxItem[] = [];
  outbox!: Outbox;
  writes = 0;
  /** No more trouble, so that the queue can empty. */
  calm = false;
  /** What the driver does while a request is in the air. */
  meanwhile: () => Promise<void> = async () => undefined;

  private run = { alive: false, signedIn: true };
  private triesWithoutSignal = 0;
  private readonly stragglers: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly session: { server: string; token: string; owner: Owner },
    private readonly dice: Dice,
  ) {}

  /** Starts the app if it has died or was signed out, and lets it send until it has to wait. */
  async tick() {
    if (!this.run.alive || !this.run.signedIn) this.start();
    while (this.stragglers.length > 0 && (this.calm || this.dice.chance(0.2))) await wire(this.stragglers.shift()!);
    await this.outbox.send();
    await this.outbox.send();
  }

  private happens(trouble: string, share: number) {
    if (this.calm || !this.dice.chance(share)) return false;
    this.met[trouble] = (this.met[trouble] ?? 0) + 1;
    return true;
  }

  private start() {
    this.outbox?.stop();
    const run = (this.run = { alive: true, signedIn: true });
    const locks = { change: new Mutex(), send: new Mutex() };
    const survive = () => {
      if (run.alive && this.happens("restart", 0.004)) run.alive = false;
      if (!run.alive) throw new Error("The app has been killed.");
    };
    /** The app can die just before a step or just after it, and does nothing more once it has. */
    const step = async <Result>(work: () => Result | Promise<Result>) => {
      survive();
      const result = await work();
      survive();
      return result;
    };
    const write = (change: () => unknown) =>
      step(() => {
        if (this.happens("full disk", 0.005)) throw new Error("No space left.");
        change();
        this.writes++;
      });
    const adapter: AxiosAdapter = (config) => step(() => this.transmit(config));

    this.outbox = startOutbox({
      owner: this.session.owner,
      storage: {
        readAll: (prefix) =>
          step(() => [...this.disk].filter(([key]) => key.startsWith(prefix)).map(([, text]) => text)),
        read: (key) => step(() => this.disk.get(key) ?? null),
        write: (key, text) => write(() => this.disk.set(key, text)),
        remove: (key) => write(() => this.disk.delete(key)),
        lock: (name, work) => locks[name].runExclusive(work),
        watch: () => () => undefined,
      },
      photos: {
        part: (id) => step(() => this.photoFiles.get(id) ?? null),
        remove: (id) => step(() => void this.photoFiles.delete(id)),
      },
      // Each tick stands for a retry's time having come. The clock itself jumps about.
      clock: {
        now: () => Date.UTC(2024, 1, 1) + this.dice.below(60_000),
        random: this.dice.random,
        after: () => () => undefined,
      },
      call: (route, input, options) => {
        if (this.happens("401", 0.01)) run.signedIn = false;
        const token = run.signedIn ? this.session.token : "a-token-that-has-expired";
        return request({ server: this.session.server, token, adapter }, route, input, options);
      },
      onItems: (items) => (this.items = items),
      onDelivered: () => undefined,
      onHeldUp: () => undefined,
    });
  }

  private async transmit(config: InternalAxiosRequestConfig) {
    const fromProxy = (status: number) => ({ config, status, statusText: "", headers: {}, data: "<html></html>" });
    const timeout = new AxiosError("No reply", AxiosError.ETIMEDOUT);
    if (this.triesWithoutSignal === 0 && this.happens("dead zone", 0.01)) this.triesWithoutSignal = this.dice.below(60);
    if (!this.calm && this.triesWithoutSignal > 0) {
      this.triesWithoutSignal--;
      throw new AxiosError("No signal", AxiosError.ERR_NETWORK);
    }
    if (this.happens("lost request", 0.05)) throw timeout;
    if (this.happens("late request", 0.03)) {
      this.stragglers.push(config);
      throw timeout;
    }
    if (this.happens("answer from a proxy", 0.04)) return fromProxy(this.dice.pick([200, 404, 408, 429, 500, 503])!);

    const reply = await wire(config);
    if (this.happens("change in mid-request", 0.08)) await this.meanwhile();
    if (this.happens("lost reply", 0.08)) throw timeout;
    return this.happens("5xx after the commit", 0.03) ? fromProxy(504) : reply;
  }
}
