import type { InputOf, OutputOf, Page, Route } from "@waytally/shared";
import type * as z from "zod";
import { callApi } from "@/services/api";

export type ListRoute = Route & { output: z.ZodType<Page<unknown>> };
export type ItemOf<R extends ListRoute> = z.output<R["output"]>["items"][number];
export type PageOf<R extends ListRoute> = OutputOf<R> & Page<ItemOf<R>>;

export function fetchPage<R extends ListRoute>(
  route: R,
  input: InputOf<R> | null,
  page: { cursor?: string; limit?: number },
): Promise<PageOf<R>> {
  return callApi(route, { ...input, ...page } as InputOf<R>) as Promise<PageOf<R>>;
}

type Row = { id?: string; line?: { id: string } };

/** A row whose date was changed between two requests can come on both pages. */
export function itemsOnce<Item>(pages: readonly Page<Item>[]): Item[] {
  const items = new Map<unknown, Item>();
  for (const item of pages.flatMap((page) => page.items)) {
    const key = (item as Row).id ?? (item as Row).line?.id ?? item;
    if (!items.has(key)) items.set(key, item);
  }
  return [...items.values()];
}
