import type { Member } from "@waytally/shared";
import type { ReactNode } from "react";
import { FormSheet } from "@/components/form";
import { useTranslation } from "@/i18n";
import { useNewMemberForm } from "../hooks/use-new-member-form";
import { ContactFields, PettyCashField } from "./member-fields";

type Props = {
  /** What was typed into the picker that found no such driver. */
  initialName?: string;
  onClose: () => void;
  onAdded: (driver: Member) => void;
};

/** Adds a driver without leaving the screen. It takes the permission "fleet.manage". */
export function AddDriverDialog({ initialName, onClose, onAdded }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useNewMemberForm((driver) => {
    onAdded(driver);
    onClose();
  }, initialName);
  return (
    <FormSheet form={form} title={t("members.addDriver")} onClose={onClose}>
      <ContactFields autoFocus form={form} />
      <PettyCashField form={form} />
    </FormSheet>
  );
}
