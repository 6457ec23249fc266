import { importedTypes, orderStatuses, routes, type EntryType, type ImportKind, type NameList } from "@waytally/shared";
import {
  useAccountOptions,
  useCategoryOption,
  useMemberOptions,
  useVehicleOptions,
  type PickerChoices,
} from "@/components/ui";
import { useApiList, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

/** What a word of the file can stand for, in each of the fleet's lists. */
export function useNameChoices(kind: ImportKind): Record<NameList, PickerChoices<string>> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categoryOption = useCategoryOption();
  const { categories } = useLookups();
  const accounts = useAccountOptions();
  const plates = useVehicleOptions();
  const people = useMemberOptions();
  const customers = useApiList(routes.customers.list, {}, { enabled: kind === "orders" }).data ?? [];

  const none = kind === "entries" ? [{ value: "none", label: t("common.none") }] : [];
  const account = {
    options: accounts,
    add: { label: t("accounts.new"), onPress: () => navigation.navigate("AccountEdit", {}) },
  };
  const category = (type: EntryType) => ({
    options: categories.filter((each) => each.type === type && !each.hidden).map(categoryOption),
    add: { label: t("categories.new"), onPress: () => navigation.navigate("CategoryEdit", { type }) },
  });
  const types = importedTypes.map((value) => ({
    value,
    label: t(value === "neither" ? "files.details.neither" : `common.${value}`),
  }));
  const statuses = ([...orderStatuses, "cancelled"] as const).map((value) => ({
    value,
    label: t(`common.orderStatus.${value}`),
  }));

  return {
    account,
    toAccount: account,
    expenseCategory: category("expense"),
    incomeCategory: category("income"),
    vehicle: { options: [...none, ...plates] },
    driver: { options: [...none, ...people] },
    order: { options: none },
    customer: { options: customers.map(({ id, name }) => ({ value: id, label: name })) },
    type: { options: types },
    status: { options: statuses },
  };
}
