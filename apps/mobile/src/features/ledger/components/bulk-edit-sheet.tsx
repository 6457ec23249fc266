import { routes, type Entry, type Order } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { FormSheet, SelectField, useApiForm, useField } from "@/components/form";
import {
  IconButton,
  Row,
  SelectBox,
  Stack,
  toast,
  useAccountOptions,
  useCategoryOption,
  useMemberOptions,
  useVehicleOptions,
  type Option,
} from "@/components/ui";
import { categoriesToOffer, OrderPicker } from "@/features/entries";
import { useDisclosure } from "@/hooks";
import { useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

/** An empty field leaves each entry's own value alone, so taking a link away is a choice of its own. */
const UNLINK = "unlink";
type Values = Record<"categoryId" | "accountId" | "orderId" | "vehicleId" | "driverMemberId", string | null>;
const untouched: Values = { categoryId: null, accountId: null, orderId: null, vehicleId: null, driverMemberId: null };

const changesIn = (values: Values) =>
  Object.entries(values).flatMap(([name, value]) => (value ? [[name, value === UNLINK ? null : value] as const] : []));

type Props = { entries: readonly Entry[]; onClose: () => void; onSaved: () => void };

export function BulkEditSheet({ entries, onClose, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const categoryOption = useCategoryOption();
  const { categories } = useLookups();
  const accounts = useAccountOptions();
  const vehicles = useVehicleOptions();
  const members = useMemberOptions();
  const updateMany = useApiMutation(routes.entries.updateMany);
  const orderPicker = useDisclosure();
  const [orderText, setOrderText] = useState<string>();
  const form = useApiForm({
    check: routes.entries.updateMany,
    defaultValues: untouched,
    prepare: (values) => ({ ...Object.fromEntries(changesIn(values)), ids: entries.map(({ id }) => id) }),
    submit: async (input, values) => (changesIn(values).length > 0 ? updateMany.mutateAsync(input) : null),
    onSaved(result) {
      if (!result) return onClose();
      toast.success(t("ledger.bulk.done", { count: result.count }));
      onSaved();
    },
  });
  const order = useField<string | null, Values>(form, "orderId");

  const [type, otherType] = new Set(entries.map((entry) => entry.type));
  const offered = type && !otherType ? categoriesToOffer(categories, type, true) : [];
  const joint = entries.some((entry) => entry.allocations.length > 0);
  const keep = { form, noneLabel: t("ledger.bulk.keep") };
  const unlink: Option = { value: UNLINK, label: t("common.none") };

  const pickOrder = (picked: Order | undefined) => {
    order.onChange(picked?.id ?? UNLINK);
    setOrderText(picked?.orderNo ?? unlink.label);
    if (!picked) return;
    for (const name of ["vehicleId", "driverMemberId"] as const)
      form.setValue(name, picked[name], { shouldDirty: true });
  };

  return (
    <FormSheet
      form={form}
      title={t("ledger.bulk.title", { count: entries.length })}
      saveLabel={t("common.apply")}
      onClose={onClose}
    >
      <SelectField
        {...keep}
        name="categoryId"
        label={t("common.category")}
        disabled={Boolean(otherType)}
        hint={otherType && t("ledger.bulk.mixed")}
        options={offered.map(categoryOption)}
      />
      <SelectField {...keep} name="accountId" label={t("common.account")} options={accounts} />
      <Row gap="none" align="flex-end">
        <Stack grow>
          <SelectBox
            label={t("common.order")}
            text={order.value ? orderText : undefined}
            placeholder={keep.noneLabel}
            error={order.error}
            disabled={joint}
            hint={joint ? t("ledger.bulk.joint") : undefined}
            onPress={orderPicker.open}
          />
        </Stack>
        {order.value ? (
          <IconButton
            icon="arrow-undo-outline"
            color="muted"
            label={keep.noneLabel}
            onPress={() => order.onChange(null)}
          />
        ) : null}
      </Row>
      {orderPicker.visible && (
        <OrderPicker
          value={order.value === UNLINK ? null : (order.value ?? "")}
          onPick={pickOrder}
          onClose={orderPicker.close}
        />
      )}
      <SelectField
        {...keep}
        name="vehicleId"
        label={t("common.vehicle")}
        valueLabel={t("ledger.bulk.asOrder")}
        options={[unlink, ...vehicles]}
      />
      <SelectField
        {...keep}
        name="driverMemberId"
        label={t("common.driver")}
        valueLabel={t("ledger.bulk.asOrder")}
        options={[unlink, ...members]}
      />
    </FormSheet>
  );
}
