import { dateOrders, entryTypes, signMeanings } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Card, RadioGroup } from "@/components/ui";
import { useTranslation } from "@/i18n";
import type { Preview } from "../hooks/use-preview";
import { exampleFor, formatQuestions } from "../steps";

type Key = (typeof formatQuestions)[number];

const answers = { dateOrder: dateOrders, decimalSign: [".", ","], signs: signMeanings, positive: entryTypes } as const;
const plainExamples: Record<Key, string> = { dateOrder: "4/3/26", decimalSign: "1.234", signs: "−80", positive: "" };

type Props = { preview: Preview };

function Question({ about, preview: { result, options, change } }: Props & { about: Key }): ReactNode {
  const { t } = useTranslation();
  const asked = exampleFor(result, about);
  // The server drops a question once it is answered, and its wording should not change under the user's finger.
  const [firstAsked] = useState(asked);
  if (asked === undefined && !options[about]) return null;
  const title = t(`files.ask.${about}`, { example: firstAsked ?? asked ?? plainExamples[about] });
  return (
    <Card flush title={title}>
      <RadioGroup
        label={title}
        options={answers[about].map((value) => ({
          value,
          label: t(`files.ask.${value === "." ? "point" : value === "," ? "comma" : value}`),
        }))}
        value={options[about]}
        onChange={(answer) => change({ [about]: answer })}
      />
    </Card>
  );
}

/** What the file's own cells cannot tell about its dates and amounts. */
export function FormatQuestions({ preview }: Props): ReactNode {
  return formatQuestions.map((about) => <Question key={about} about={about} preview={preview} />);
}
