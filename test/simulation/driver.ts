import { randomUUID } from "node:crypto";
import { nextStatus, type Order } from "@waytally/shared";
import sharp from "sharp";
import type { TestFleet } from "../../apps/api/test/support/test-fleet";
import type { EntryDraft, NewEntry } from "../../apps/mobile/src/services/outbox";
import type { Dice } from "./dice";
import type { Phone } from "./phone";

export const CLOSED_MONTH = "2024-01";
const IN_CLOSED_MONTH = "2024-01-31T12:00:00.000Z";
const IN_OPEN_MONTH = "2024-02-01T12:00:00.000Z";

/** Uses the phone, and keeps a notebook of what the books should hold in the end. */
export class Driver {
  readonly notebook = new Map<string, NewEntry>();
  readonly orders: Order[] = [];
  readonly did = { booked: 0, edited: 0, deleted: 0, redated: 0, discarded: 0, advanced: 0, photographed: 0 };
  private latestId = "";

  constructor(
    private readonly phone: Phone,
    private readonly fleet: TestFleet,
    private readonly accountId: string,
    private readonly dice: Dice,
  ) {}

  async act() {
    const roll = this.dice.random();
    if (roll < 0.7) return this.book();
    if (roll < 0.88) return this.reconsider();
    return roll < 0.96 ? this.attend() : this.advance();
  }

  /** Edits or deletes an unsent entry, or the latest one, whose form may have been open while it was sent. */
  async reconsider() {
    const entry = this.notebook.get(this.dice.pick([...this.phone.items.map(({ id }) => id), this.latestId])!);
    if (!entry) return;
    const changes = this.dice.chance(0.5) ? { amountCents: this.amount() } : { note: `Pump ${this.amount()}` };
    if (this.dice.chance(0.75)) return this.edit("edited", entry, changes);
    if (await this.stored("deleted", () => this.phone.outbox.deleteEntry(entry))) this.notebook.delete(entry.id);
  }

  /** Deals with an entry that came too late for its month. */
  async attend() {
    const entry = this.notebook.get(this.phone.items.find((item) => item.refusal?.code === "month_closed")?.id ?? "");
    if (!entry) return;
    if (this.dice.chance(0.8)) return this.edit("redated", entry, { occurredAt: IN_OPEN_MONTH });
    if (await this.stored("discarded", () => this.phone.outbox.discard(entry.id))) this.notebook.delete(entry.id);
  }

  private amount = () => 1 + this.dice.below(999_999);

  /** A command counts once it has reached the disk, even if the app dies before it can say so. */
  private async stored(deed: keyof Driver["did"], command: () => Promise<void>) {
    const { writes } = this.phone;
    const done = await command().then(
      () => true,
      () => this.phone.writes > writes,
    );
    if (done) this.did[deed]++;
    return done;
  }

  private async photograph() {
    const id = `photo-${++this.did.photographed}`;
    const picture = { width: 8 + (this.did.photographed % 50), height: 8, channels: 3, background: "white" } as const;
    const bytes = await sharp({ create: picture }).jpeg().toBuffer();
    this.phone.photoFiles.set(id, new File([new Uint8Array(bytes)], `${id}.jpg`, { type: "image/jpeg" }));
    return id;
  }

  private async book() {
    const draft: EntryDraft = {
      type: "expense",
      amountCents: this.amount(),
      refund: this.dice.chance(0.05),
      categoryId: this.fleet.category.fuel,
      accountId: this.accountId,
      occurredAt: this.dice.chance(0.06) ? IN_CLOSED_MONTH : IN_OPEN_MONTH,
      orderId: null,
      vehicleId: this.fleet.truck.id,
      driverMemberId: this.fleet.driver.id,
      note: null,
      volumeMl: null,
      odometerKm: null,
      fullTank: false,
    };
    const photoIds = this.dice.chance(0.05) ? [await this.photograph(), await this.photograph()] : [];
    const entry = { id: randomUUID(), draft, orderNo: null, photoIds };
    if (!(await this.stored("booked", () => this.phone.outbox.addEntry(entry)))) return;
    this.notebook.set(entry.id, entry);
    this.latestId = entry.id;
  }

  private async edit(deed: "edited" | "redated", entry: NewEntry, changes: Partial<EntryDraft>) {
    const edited = { ...entry, draft: { ...entry.draft, ...changes } };
    const command = () => this.phone.outbox.editEntry({ ...edited, photoIds: [] }, entry.draft);
    if (await this.stored(deed, command)) this.notebook.set(entry.id, edited);
  }

  private async advance() {
    if ((this.orders.at(-1)?.status ?? "completed") === "completed") this.orders.push(await this.fleet.order(null));
    const order = this.orders.at(-1)!;
    const to = nextStatus(order.status)!;
    const change = { id: randomUUID(), orderId: order.id, orderNo: order.orderNo, from: order.status, to };
    if (await this.stored("advanced", () => this.phone.outbox.changeStatus(change))) order.status = to;
  }
}
