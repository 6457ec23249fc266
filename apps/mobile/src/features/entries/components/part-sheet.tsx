import { field } from "@waytally/shared";
import type { ReactNode } from "react";
import * as z from "zod";
import { DateTimeField, FormSheet, useApiForm } from "@/components/form";
import { PickerSheet, useAccountOptions, useMemberOptions, useVehicleOptions, type Option } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useWide } from "@/theme";
import { linksOf } from "../choices";
import type { EntryValues } from "../entry-values";
import type { Part } from "../hooks/use-entry-keys";
import { FuelSheet } from "./fuel-sheet";
import { OrderPicker } from "./order-picker";

type Props = { values: EntryValues; onChange: (changes: Partial<EntryValues>) => void; onClose: () => void };

const whenSchema = z.object({ occurredAt: field.instant });

function WhenSheet({ values: { occurredAt }, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    check: whenSchema,
    defaultValues: { occurredAt },
    submit: async (when) => onChange(when),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t("entries.part.when")} saveLabel={t("common.done")} onClose={onClose}>
      <DateTimeField autoFocus={useWide()} form={form} name="occurredAt" label={t("common.date")} />
    </FormSheet>
  );
}

/** The sheet in which one part of an entry is chosen. */
export function PartSheet({ part, ...props }: Props & { part: Part }): ReactNode {
  const { t } = useTranslation();
  const { values, onChange, onClose } = props;
  const accounts = useAccountOptions({ keep: values.accountId, withBalance: true });
  const vehicles = useVehicleOptions({ keep: values.vehicleId });
  const members = useMemberOptions({ keep: values.driverMemberId });

  const picker = (name: "accountId" | "vehicleId" | "driverMemberId", options: Option[]): ReactNode => (
    <PickerSheet
      visible
      title={t(`entries.part.${part}`)}
      options={options}
      // With an order and no vehicle or driver, the server would take the order's.
      noneLabel={name === "accountId" || values.orderId ? undefined : t("common.none")}
      value={values[name]}
      onPick={(id) => onChange({ [name]: id })}
      onClose={onClose}
    />
  );

  switch (part) {
    case "account":
      return picker("accountId", accounts);
    case "vehicle":
      return picker("vehicleId", vehicles);
    case "driver":
      return picker("driverMemberId", members);
    case "order":
      return (
        <OrderPicker
          value={values.orderId}
          onPick={(order) => onChange(order ? linksOf(order) : { orderId: null, orderNo: null })}
          onClose={onClose}
        />
      );
    case "fuel":
      return <FuelSheet {...props} />;
    default:
      return <WhenSheet {...props} />;
  }
}
