import { routes, type Order, type ParsedOf } from "@waytally/shared";
import { SaveDeclined, useApiForm } from "@/components/form";
import { confirm, toast } from "@/components/ui";
import { useToday } from "@/hooks";
import { useApiMutation, useLookups, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack, useNavigation, useOpenTab } from "@/navigation";
import { callApi, hasErrorCode } from "@/services/api";
import { useSplit } from "@/theme";
import { fieldsThatDiffer, newValues, valuesOf, type OrderForm, type OrderValues } from "../order-values";

export function useOrderForm(order: Order | undefined, copyOf: Order | undefined): OrderForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const goBack = useGoBack();
  const split = useSplit();
  const today = useToday();
  const lookups = useLookups();
  const newId = useNewId();
  const create = useApiMutation(routes.orders.create);
  const update = useApiMutation(routes.orders.update);

  /** The driver often moves an order on while the office edits it. Only a change to the same field needs a question. */
  const saveChanges = async (id: string, input: ParsedOf<typeof routes.orders.create>, values: OrderValues) => {
    const opened = form.formState.defaultValues ?? {};
    const mine = fieldsThatDiffer(opened, values);
    const changes = {
      ...Object.fromEntries(mine.map((name) => [name, input[name]])),
      id,
      moveEntries: values.moveEntries,
    };
    try {
      return await update.mutateAsync({ ...changes, version: values.version });
    } catch (error) {
      if (!hasErrorCode(error, "stale_version")) throw error;
    }
    const latest = valuesOf(await callApi(routes.orders.get, { id }));
    const theirs = fieldsThatDiffer(opened, latest);
    const clash = fieldsThatDiffer(values, latest).some((name) => mine.includes(name) && theirs.includes(name));
    const question = {
      title: t("orders.form.clash.title"),
      message: t("orders.form.clash.message"),
      confirmLabel: t("orders.form.clash.replace"),
    };
    if (clash && !(await confirm(question))) throw new SaveDeclined();
    return update.mutateAsync({ ...changes, version: latest.version });
  };

  const showNew = ({ id, orderNo }: Order) => {
    // A slow save can finish after the form was left.
    if (!navigation.isFocused()) toast.success(t("orders.form.created", { orderNo }));
    else if (split) openTab("Orders", { selected: id });
    else navigation.replace("OrderDetail", { id });
  };

  const form: OrderForm = useApiForm({
    check: routes.orders.create,
    defaultValues: order ? valuesOf(order) : newValues(lookups, today, copyOf),
    submit: (input, values) =>
      order ? saveChanges(order.id, input, values) : create.mutateAsync({ ...input, id: newId }),
    onSaved: order ? goBack : showNew,
  });
  return form;
}
