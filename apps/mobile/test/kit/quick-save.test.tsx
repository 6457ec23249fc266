import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import * as z from "zod";
import { AmountField, useApiForm } from "@/components/form";
import { renderPart } from "../support/render";

function Freight({ submit }: { submit: (input: unknown) => Promise<void> }) {
  const form = useApiForm({
    check: z.object({ cents: z.number().nullable() }),
    defaultValues: { cents: null },
    submit,
  });
  // A key that follows the last one closely finds the handler of an earlier render.
  const [save] = useState(() => form.save);
  return <AmountField form={form} name="cents" label="Freight" onSubmitEditing={save} />;
}

test("a quick Enter goes by what the field holds now, and never saves unreadable text as empty", async () => {
  const submit = jest.fn(async () => undefined);
  await renderPart(<Freight submit={submit} />);
  const enter = async (text: string) => {
    fireEvent.changeText(screen.getByLabelText("Freight"), text);
    await act(async () => fireEvent(screen.getByLabelText("Freight"), "submitEditing"));
  };

  await enter("12..5");
  expect(submit).not.toHaveBeenCalled();
  await enter("12.5");
  expect(submit).toHaveBeenCalledWith({ cents: 1250 }, expect.anything());
});
