import { useState, type ReactNode } from "react";
import { Button, CardNote } from "@/components/ui";
import { useTranslation } from "@/i18n";

const AT_FIRST = 4;
const EACH_TIME = 20;

type Props<Item> = {
  items: readonly Item[];
  /** Where the server has more. */
  paging?: { hasNextPage: boolean; loadMore: () => void };
  empty: string;
  children: (item: Item) => ReactNode;
};

/** The first few rows of a card, and a button for more. */
export function ShortList<Item>({ items, paging, empty, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_FIRST);
  const showMore = () => {
    setCount(count + EACH_TIME);
    if (count + EACH_TIME > items.length) paging?.loadMore();
  };
  if (items.length === 0) return <CardNote>{empty}</CardNote>;
  return (
    <>
      {items.slice(0, count).map(children)}
      {(items.length > count || paging?.hasNextPage) && (
        <Button variant="text" label={t("common.showMore")} onPress={showMore} />
      )}
    </>
  );
}
