import { entryTypes } from "@waytally/shared";
import { useRef, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Platform, useWindowDimensions, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLeaveGuard } from "@/components/form";
import { ChoiceChips, Columns, Screen, Stack } from "@/components/ui";
import type { Photo } from "@/features/photos";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useCan } from "@/store/session-store";
import { useSplit, useTextScale, useWide } from "@/theme";
import { isFuel } from "../choices";
import { isFilledIn, setValues, type EntryForm, type EntryValues } from "../entry-values";
import { useAmount } from "../hooks/use-amount";
import { useCategoryChoice } from "../hooks/use-category-choice";
import { useChangeEntry } from "../hooks/use-change-entry";
import { altKeys, useEntryKeys, type Part } from "../hooks/use-entry-keys";
import { useFuelText } from "../hooks/use-fuel-text";
import { useKeyboardShown } from "../hooks/use-keyboard-shown";
import { AmountCard, AmountMark } from "./amount-card";
import { CategoryChips } from "./category-chips";
import { EntryFooter } from "./entry-footer";
import { EntryLinks } from "./entry-links";
import { KeyGuide } from "./key-guide";
import { Keypad } from "./keypad";
import { NoteAndPhotos } from "./note-and-photos";
import { PartSheet } from "./part-sheet";

type Props = {
  form: EntryForm;
  /** Given for a new entry. */
  onSaveAndAddAnother?: () => Promise<void>;
  /** Given for one that exists. */
  onDelete?: () => void;
  photos?: readonly Photo[];
  /** A customer's payment stays income, and its orders are chosen in the payment form. */
  isPayment?: boolean;
  notice?: ReactNode;
  children?: ReactNode;
};

/** Below this height, the chips take one line and the keypad three, so that the note is still in sight. */
const SHORT_SCREEN = 750;

/** Quick entry's one screen, for a new entry and for an edit. */
export function EntryLayout({
  form,
  onSaveAndAddAnother,
  onDelete,
  photos = [],
  isPayment,
  notice,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const split = useSplit();
  const { top, bottom } = useSafeAreaInsets();
  const compact = useWindowDimensions().height - top - bottom < SHORT_SCREEN * useTextScale();
  // On a phone held sideways, a keypad that stayed put would leave no room for the amount.
  const keypadInFooter = !wide || (!split && !compact);
  const keyboardShown = useKeyboardShown();
  const office = useCan()("books.write");
  const { categoryById } = useLookups();
  const isNew = !onDelete;
  const values = useWatch({ control: form.control }) as EntryValues;
  const amount = useAmount(form);
  const amountInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);
  const categories = useCategoryChoice(form, values.type, isNew);
  const change = useChangeEntry(form, isNew);
  const fuelText = useFuelText(values);
  const [opened, setOpened] = useState<Part | null>(null);
  const photosKept = useRef<Promise<unknown>>(undefined);
  useLeaveGuard(isNew ? { ...form, dirty: form.dirty && isFilledIn(values) } : form);

  const mayChooseType = office && !isPayment;
  const absent: Partial<Record<Part, boolean>> = {
    driver: !office,
    order: isPayment,
    refund: isPayment,
    fuel: !fuelText && !isFuel(categoryById.get(values.categoryId ?? "")),
  };
  const parts = (Object.keys(altKeys) as Part[]).filter((part) => !absent[part]);

  function goTo(part: Part): void {
    if (absent[part]) return;
    if (part === "note") noteInput.current?.focus();
    else if (part === "refund") setValues(form, { refund: !values.refund });
    else setOpened(part);
  }
  const focusAmount = (): void => amountInput.current?.focus();
  async function save(addAnother: boolean): Promise<void> {
    // A photo that is still being made into a JPEG belongs to this entry.
    await photosKept.current;
    if (addAnother) focusAmount();
    await (addAnother && onSaveAndAddAnother ? onSaveAndAddAnother() : form.save());
  }
  useEntryKeys({
    categories,
    mayChooseType,
    goTo,
    save,
    focusAmount,
    isAmount: (target) => target === amountInput.current,
  });

  const types = entryTypes.map((value) => ({ value, label: t(`common.${value}`) }));
  return (
    <Screen
      leading="close"
      title={t(isNew ? "common.quickEntry" : "entries.editTitle")}
      actions={
        mayChooseType && (
          <ChoiceChips
            wrap
            label={t("common.type")}
            options={types}
            value={values.type}
            onChange={categories.chooseType}
          />
        )
      }
      footer={
        <EntryFooter form={form} values={values} onSave={save} onDelete={onDelete}>
          {keypadInFooter && !keyboardShown && <Keypad compact={compact} onKey={amount.press} />}
        </EntryFooter>
      }
    >
      {notice}
      <Columns weights={[3, 2]}>
        <Stack gap={wide ? "md" : "sm"}>
          <AmountCard amount={amount} inputRef={amountInput}>
            {!absent.refund && (
              <AmountMark
                role="checkbox"
                aria-checked={values.refund}
                on={values.refund}
                icon={values.refund ? "checkmark" : "arrow-undo-outline"}
                label={t("entries.part.refund")}
                onPress={() => goTo("refund")}
              />
            )}
            {!absent.fuel && (
              <AmountMark
                on={Boolean(fuelText)}
                icon="speedometer-outline"
                label={fuelText || t("entries.part.fuel")}
                onPress={() => goTo("fuel")}
              />
            )}
          </AmountCard>
          <CategoryChips choice={categories} compact={compact} />
          <EntryLinks form={form} values={values} parts={parts} onOpen={goTo} />
          <NoteAndPhotos
            form={form}
            values={values}
            saved={photos}
            noteRef={noteInput}
            onPicking={(done) => (photosKept.current = done)}
          />
          {children}
        </Stack>
        {wide && (
          <>
            {!keypadInFooter && <Keypad onKey={amount.press} />}
            {Platform.OS === "web" && (
              <KeyGuide categories={categories} parts={parts} mayChooseType={mayChooseType} isNew={isNew} />
            )}
          </>
        )}
      </Columns>
      {opened && <PartSheet part={opened} values={values} onChange={change} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
