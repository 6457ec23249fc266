import type { ReactNode } from "react";
import { Banner } from "@/components/ui";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useCounted } from "../hooks/use-counted";
import type { Preview } from "../hooks/use-preview";
import type { Step } from "../steps";
import { RowLists } from "./row-lists";
import { TotalsCard } from "./totals-card";
import { ValueRules } from "./value-rules";

type Props = { preview: Preview; onStep: (step: Step) => void };

export function ReviewStep({ preview, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = useCounted();
  const { kind, result, options, change } = preview;
  // Two accounts at one bank have statements of the same shape.
  const account = useLookups().accountById.get(options.defaults?.account ?? "");
  const back = (step: Step) => ({ label: t("files.change"), onPress: () => onStep(step) });
  const toggle = (option: "leaveOutProblems" | "leaveOutLookAlikes") => ({
    label: t(options[option] ? "common.undo" : "files.decide.left_out"),
    onPress: () => change({ [option]: !options[option] }),
  });

  return (
    <>
      <TotalsCard
        label={t("files.review.toBook", { rows: counted(result.rowCount, "rows") })}
        kind={kind}
        totals={result.totals}
      />
      {result.questions.length > 0 && <Banner text={t("files.review.moreToChoose")} action={back("details")} />}
      {result.problemCount > 0 && (
        <Banner
          tone="negative"
          text={t("files.review.problemsFound", { count: result.problemCount })}
          action={options.leaveOutProblems ? undefined : toggle("leaveOutProblems")}
        />
      )}
      {result.lookAlikes > 0 && !options.leaveOutLookAlikes && (
        <Banner
          text={t("files.review.lookAlikesFound", { count: result.lookAlikes })}
          action={toggle("leaveOutLookAlikes")}
        />
      )}
      {options.leaveOutProblems && (
        <Banner tone="info" text={t("files.review.leftOutProblems")} action={toggle("leaveOutProblems")} />
      )}
      {options.leaveOutLookAlikes && (
        <Banner tone="info" text={t("files.review.leftOutLookAlikes")} action={toggle("leaveOutLookAlikes")} />
      )}
      {result.remembered && (
        <Banner
          tone="info"
          text={account ? t("files.rememberedAccount", { name: account.name }) : t("files.remembered")}
          action={back(account ? "details" : "columns")}
        />
      )}
      <ValueRules preview={preview} />
      <RowLists preview={preview} />
    </>
  );
}
