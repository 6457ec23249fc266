import { entryTypes, type Account, type Day } from "@waytally/shared";
import type { ReactNode } from "react";
import { AmountField, DayField, SaveBar, SelectField } from "@/components/form";
import {
  Amount,
  Banner,
  Button,
  Card,
  DetailRow,
  Pair,
  QueryState,
  Sheet,
  Spinner,
  useCategoryOption,
} from "@/components/ui";
import { categoriesToOffer } from "@/features/entries";
import { useUnsentCount } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useBalanceCheck } from "../hooks/use-balance-check";

type Props = { account: Account; initialDay: Day; onClose: () => void };

export function BalanceCheck({ account, initialDay, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryOption = useCategoryOption();
  const { categories } = useLookups();
  const unsent = useUnsentCount();
  const { form, countedCents, books } = useBalanceCheck(account, initialDay, onClose);
  const surplusCents = countedCents !== null && books?.data ? countedCents - books.data.closingCents : null;
  const differs = surplusCents !== null && surplusCents !== 0;
  const options = entryTypes
    .flatMap((type) => categoriesToOffer(categories, type, true))
    .map((category) => ({ ...categoryOption(category), detail: t(`common.${category.type}`) }));

  const footer = differs ? (
    <SaveBar form={form} saveLabel={t("accounts.check.book")} />
  ) : (
    <Button variant={surplusCents === 0 ? "primary" : "neutral"} label={t("common.done")} onPress={onClose} />
  );
  return (
    <Sheet visible title={t("accounts.check.title")} onClose={onClose} footer={footer}>
      <Pair min={160}>
        <AmountField
          signed
          autoFocus
          form={form}
          name="countedCents"
          label={t(account.kind === "bank" ? "accounts.check.bank" : "accounts.check.counted")}
          // Enter is how one asks for the answer, and must book nothing.
          onSubmitEditing={undefined}
        />
        <DayField form={form} name="day" label={t("accounts.check.day")} />
      </Pair>
      {books && (
        <QueryState query={books} skeleton={<Spinner />}>
          {({ closingCents }) => (
            <Card flush>
              <DetailRow label={t("accounts.check.books")}>
                <Amount cents={closingCents} />
              </DetailRow>
              <DetailRow label={t("accounts.check.difference")}>{format.signed(surplusCents)}</DetailRow>
            </Card>
          )}
        </QueryState>
      )}
      {surplusCents === 0 && <Banner tone="positive" text={t("accounts.check.agrees")} />}
      {differs && (
        <>
          <Banner
            text={t(surplusCents < 0 ? "accounts.check.short" : "accounts.check.over", {
              amount: format.amount(Math.abs(surplusCents)),
            })}
          />
          {unsent > 0 && <Banner tone="info" text={t("accounts.check.unsent")} />}
          <SelectField form={form} name="categoryId" label={t("accounts.check.category")} options={options} />
        </>
      )}
    </Sheet>
  );
}
