import { plateKey } from "@waytally/shared";
import { useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type TextInputKeyPressEvent } from "react-native";
import { useTranslation } from "@/i18n";
import { space, useWide } from "@/theme";
import { Icon } from "./icon";
import { ListRow } from "./list-row";
import type { Option } from "./option";
import { SearchBox } from "./search-field";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { useAfterDismiss } from "./use-after-dismiss";

export type PickerChoices<Value extends string> = {
  options: readonly Option<Value>[];
  /** Offers a first row, such as "None" or "All", that picks null. */
  noneLabel?: string;
  /** A last row that makes a new record. It is handed what was typed. */
  add?: { label: string; onPress: (typed: string) => void };
  /** For a list that the server searches: `options` are then shown as they come. */
  onSearch?: (typed: string) => void;
  loading?: boolean;
};

type ListProps<Value extends string> = PickerChoices<Value> & {
  value: Value | null | undefined;
  onPick: (value: Value | null) => void;
};
type Props<Value extends string> = ListProps<Value> & { visible: boolean; title: string; onClose: () => void };

const MOST_WITHOUT_SEARCH = 8;

function PickerList<Value extends string>({
  options,
  value,
  onPick,
  noneLabel,
  add,
  onSearch,
  loading,
}: ListProps<Value>): ReactNode {
  type Choice = Omit<Option, "value"> & { value: Value | null };
  const { t } = useTranslation();
  const wide = useWide();
  const list = useRef<FlatList<Choice>>(null);
  const [typed, setTyped] = useState("");
  const [moved, setMoved] = useState<number | null>(null);

  const wanted = plateKey(typed);
  const matches = onSearch
    ? options
    : options.filter(({ label, detail = "" }) => plateKey(label + detail).includes(wanted));
  const rows: readonly Choice[] = noneLabel && !wanted ? [{ value: null, label: noneLabel }, ...matches] : matches;
  const chosen = rows.findIndex((row) => row.value === (value ?? null));
  const cursor = moved ?? (wanted ? 0 : Math.max(chosen, 0));
  const long = Boolean(onSearch) || options.length > MOST_WITHOUT_SEARCH;

  const search = (text: string) => {
    setTyped(text);
    setMoved(null);
    onSearch?.(text.trim());
  };
  const moveCursor = (event: TextInputKeyPressEvent) => {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
    if (!step || !rows[cursor + step]) return;
    event.preventDefault();
    setMoved(cursor + step);
    list.current?.scrollToIndex({ index: cursor + step, viewPosition: 0.5, animated: false });
  };
  const pickAtCursor = () => {
    const row = rows[cursor];
    if (loading) return;
    if (row) onPick(row.value);
    else add?.onPress(typed.trim());
  };

  return (
    <>
      {(long || wide) && (
        <View style={styles.search}>
          <SearchBox
            autoFocus={wide}
            blurOnSubmit={false}
            value={typed}
            placeholder={t("common.search")}
            onChangeText={search}
            onKeyPress={moveCursor}
            onSubmitEditing={pickAtCursor}
          />
        </View>
      )}
      <FlatList
        ref={list}
        data={rows}
        style={long && styles.long}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => row.value ?? ""}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.empty}>
            {t(loading ? "common.loading" : wanted ? "common.noMatches" : "common.nothingToChoose")}
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListRow
            role="radio"
            aria-checked={index === chosen}
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            selected={index === (wide ? cursor : chosen)}
            trailing={
              <>
                {item.trailing}
                {index === chosen && <Icon name="checkmark" color="primary" />}
              </>
            }
            onPress={() => onPick(item.value)}
          />
        )}
      />
      {add && <ListRow icon="add" title={add.label} titleColor="primary" onPress={() => add.onPress(typed.trim())} />}
    </>
  );
}

/** Picks one of any number of options. At the desk: type, move with the arrows, and press Enter. */
export function PickerSheet<Value extends string>({
  visible,
  title,
  onClose,
  onPick,
  add,
  ...list
}: Props<Value>): ReactNode {
  const { run, onDismiss } = useAfterDismiss();

  const close = () => {
    list.onSearch?.("");
    onClose();
  };
  const pick = (value: Value | null) => {
    onPick(value);
    close();
  };
  const startAdding = (typed: string) => {
    close();
    run(() => add?.onPress(typed));
  };

  return (
    <Sheet flush scroll={false} visible={visible} title={title} onClose={close} onDismiss={onDismiss}>
      <PickerList {...list} onPick={pick} add={add && { label: add.label, onPress: startAdding }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  long: { height: 420 },
  empty: { padding: space.xl },
});
