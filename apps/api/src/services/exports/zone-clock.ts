import { instantAt, wallClock, type Day, type Instant } from "@waytally/shared";

const DAY_MS = 86_400_000;

/**
 * `wallClock` and `instantAt` for a great many rows. Asking Intl is slow, so it is asked once for each day, and for
 * each row only around a change of the clocks.
 */
export class ZoneClock {
  private readonly offsets = new Map<number, number>();

  constructor(private readonly timeZone: string) {}

  /** `time` is "HH:mm:ss". */
  read(instant: Instant): { day: Day; time: string } {
    const ms = Date.parse(instant);
    const shown = new Date(ms + (this.steadyOffset(ms) ?? this.offsetAt(ms - (ms % 60_000)))).toISOString();
    return { day: shown.slice(0, 10), time: shown.slice(11, 19) };
  }

  instantAt(day: Day, time: string): Instant {
    const shown = Date.parse(`${day}T${time}Z`);
    const offset = this.steadyOffset(shown);
    return offset === null ? instantAt(day, time, this.timeZone) : new Date(shown - offset).toISOString();
  }

  private offsetAt(wholeMinute: number): number {
    const { day, time } = wallClock(new Date(wholeMinute), this.timeZone);
    return Date.parse(`${day}T${time}Z`) - wholeMinute;
  }

  /** The zone's offset, if it is the same from the day before until the day after. */
  private steadyOffset(ms: number): number | null {
    const [before, after] = [-1, 2].map((shift) => {
      const midnight = (Math.floor(ms / DAY_MS) + shift) * DAY_MS;
      if (!this.offsets.has(midnight)) this.offsets.set(midnight, this.offsetAt(midnight));
      return this.offsets.get(midnight);
    });
    return before === after ? (before ?? null) : null;
  }
}
