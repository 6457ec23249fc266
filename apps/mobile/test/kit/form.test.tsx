import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { routes } from "@waytally/shared";
import { create } from "zustand";
import { AmountField, FormScreen, TextField, useApiForm } from "@/components/form";
import { useGoBack } from "@/navigation";
import { ApiError } from "@/services/api";
import { renderPart } from "../support/render";

function AccountForm({ submit, opening }: { submit: (input: object) => Promise<void>; opening: number | null }) {
  const form = useApiForm({
    check: routes.accounts.create,
    defaultValues: { name: "", kind: "bank", openingBalanceCents: opening },
    submit: (input) => submit(input),
    onSaved: useGoBack(),
  });
  return (
    <FormScreen form={form} title="New account">
      <TextField form={form} name="name" label="Name" />
      <AmountField signed form={form} name="openingBalanceCents" label="Opening" />
    </FormScreen>
  );
}

const fill = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name: string) => userEvent.press(await screen.findByRole("button", { name }));
const closed = () => waitFor(() => expect(screen.queryByText("New account")).not.toBeOnTheScreen());

async function openForm(opening: number | null = null) {
  const submit = jest.fn(async (_input: object) => undefined);
  await renderPart(<AccountForm submit={submit} opening={opening} />);
  fill("Name", " Bank ");
  return submit;
}

test("a form saves what the contract makes of it, and closes without a question", async () => {
  const submit = await openForm();
  fill("Opening", "-1,200.5");
  await press("Save");
  await closed();
  expect(submit.mock.calls).toEqual([[{ name: "Bank", kind: "bank", openingBalanceCents: -120050 }]]);
});

test("an optional amount that cannot be read blocks the save, and an empty one does not", async () => {
  const submit = await openForm();
  fill("Opening", "12.345");
  await press("Save");
  expect(await screen.findByText("Use two decimals at most.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Opening")).toHaveDisplayValue("12.345");
  expect(submit).not.toHaveBeenCalled();

  await userEvent.clear(screen.getByLabelText("Opening"));
  await press("Save");
  await closed();
  expect(submit).toHaveBeenCalledWith({ name: "Bank", kind: "bank" });
});

test("clearing a value that the server cannot clear is refused, not ignored", async () => {
  const submit = await openForm(500);
  fill("Opening", "");
  await press("Save");
  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  expect(submit).not.toHaveBeenCalled();
});

test("a failed save keeps the form, offers a retry, and puts the server's problem by its field", async () => {
  const submit = await openForm();
  submit.mockRejectedValueOnce(new ApiError(0, "offline"));
  submit.mockRejectedValueOnce(new ApiError(409, "name_taken", [{ field: "name", code: "name_taken", message: "" }]));
  await press("Save");
  await press("Try again");
  expect(await screen.findByText("This name is already in use.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bank");
});

test("a filled form is left only after a question", async () => {
  await openForm();
  await press("Close");
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bank");
  await press("Close");
  await press("Discard");
  await closed();
});

test("an edit form follows its record until something is typed, and then keeps that version", async () => {
  const useRecord = create(() => ({ name: "Cached", kind: "bank", version: 1 }));
  const submit = jest.fn(async (_version: number) => undefined);
  function EditForm() {
    const form = useApiForm({
      check: routes.accounts.create,
      defaultValues: useRecord(),
      submit: (_input, { version }) => submit(version),
    });
    return (
      <FormScreen form={form} title="Account">
        <TextField form={form} name="name" label="Name" />
      </FormScreen>
    );
  }
  await renderPart(<EditForm />);
  await act(async () => useRecord.setState({ name: "Fresh", version: 2 }));
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Fresh");

  fill("Name", "Mine");
  await act(async () => useRecord.setState({ name: "Theirs", version: 3 }));
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mine");
  await press("Save");
  expect(submit).toHaveBeenCalledWith(2);
});
