/** Every page of a list, following its cursors. */
export async function allPages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor?: string) => Promise<Page>,
) {
  const pages = [await fetchPage()];
  for (let cursor = pages[0].nextCursor; cursor; cursor = pages.at(-1)!.nextCursor) pages.push(await fetchPage(cursor));
  return pages;
}
