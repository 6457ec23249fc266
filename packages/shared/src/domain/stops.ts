/** An order's first and last stop, as "Dallas → Memphis". */
export function routeLabel(stops: readonly { place: string }[]): string {
  return `${stops[0]?.place ?? ""} → ${stops.at(-1)?.place ?? ""}`;
}
