import { FlashList } from "@shopify/flash-list";
import { use, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { useErrorText } from "@/hooks";
import { useTranslation } from "@/i18n";
import { space } from "@/theme";
import { Banner } from "./banner";
import { Spinner } from "./loading";
import { QueryState, type QueryLike } from "./query-state";
import { EndRoomContext, usePullToRefresh, useScreenEdge } from "./screen-context";
import { Stack } from "./stack";

type Paging = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  loadMore: () => void;
};

type Props<Item> = {
  query: QueryLike<unknown> & Partial<Paging>;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Tells rows of different shapes apart, so that each is recycled as its own kind. */
  kindOf?: (item: Item) => string;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  empty: ReactNode;
  /** No gap between the rows, for `CardSlice`s. */
  joined?: boolean;
  /** The rows are a table's body, which takes the keyboard's focus as one. */
  tableBody?: boolean;
};

/** Recycled rows stand in the page in any order. With its rule in `index.html`, this has Tab follow the order on screen. */
function OrderedCell({ index, style, ...cell }: ViewProps & { index: number }): ReactNode {
  return (
    <View {...cell} {...{ dataSet: { row: index } }} style={[style, { readingOrder: String(index) } as ViewStyle]} />
  );
}

/** The body of a `<Screen scroll={false}>`: a list of any length that fetches its next page as the end comes near. */
export function PagedList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  kindOf,
  header,
  empty,
  joined,
  tableBody,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { refreshing, onRefresh } = usePullToRefresh(query.refetch);
  const padding = { paddingHorizontal: useScreenEdge(), paddingTop: space.xs, paddingBottom: use(EndRoomContext) };

  const failure = query.isFetchNextPageError ? (
    <Banner
      tone="negative"
      text={errorText(query.error)}
      action={{ label: t("common.retry"), onPress: () => query.loadMore?.() }}
    />
  ) : null;

  return (
    <FlashList
      {...(tableBody && { role: "rowgroup", tabIndex: 0 })}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      CellRendererComponent={Platform.OS === "web" ? OrderedCell : undefined}
      renderItem={({ item, index }) => <View style={!joined && styles.spaced}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : failure}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1.5}
      refreshing={refreshing}
      onRefresh={onRefresh}
      // Otherwise a row that was just added would land above the top, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.md } });
