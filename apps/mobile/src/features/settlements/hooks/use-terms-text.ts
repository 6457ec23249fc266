import { sumOf, type PayTerms, type Trip } from "@waytally/shared";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";

/** Says how a pay comes about, such as "12% of 9,000.00 freight". */
export function useTermsText(): (terms: PayTerms, trips: readonly Trip[]) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ payBasis, payRate }, trips) => {
    if (payBasis === "fixed") return t("settlements.rate.fixed");
    if (payBasis === "trip") return t("settlements.terms.trip", { count: trips.length, rate: format.amount(payRate) });
    const freight = format.amount(sumOf(trips, ({ freightCents }) => freightCents ?? 0));
    return t("settlements.terms.percent", { rate: format.number(payRate / 100), freight });
  };
}
