import { MAX_STOPS, stopKinds } from "@waytally/shared";
import { Fragment, useState, type ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DateTimeField, FieldError, TextField, useField } from "@/components/form";
import { Button, Card, ChoiceChips, Divider, IconButton, PillButton, Row, Stack, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { space } from "@/theme";
import { blankStop, type OrderForm, type OrderValues, type StopValues } from "../order-values";

type Props = { form: OrderForm };

export function StopsField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control: form.control, name: "stops" });
  const add = () => append(blankStop("unload"), { focusName: `stops.${fields.length}.place` });
  return (
    <Card title={t("orders.stops")} aside={t("orders.form.inOrder")}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Fragment key={id}>
            <Row gap="none" style={styles.heading}>
              <Stack grow>
                <Text variant="label">{t("orders.form.stop", { number })}</Text>
              </Stack>
              <IconButton
                icon="arrow-up"
                size={18}
                label={t("orders.form.moveUp", { number })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                size={18}
                label={t("orders.form.moveDown", { number })}
                disabled={number === fields.length}
                onPress={() => swap(index, index + 1)}
              />
              {fields.length > stopKinds.length && (
                <IconButton
                  icon="trash-outline"
                  size={18}
                  color="negative"
                  label={t("orders.form.removeStop", { number })}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <StopFields form={form} index={index} />
            <Divider />
          </Fragment>
        );
      })}
      <FieldError form={form} name="stops" />
      <Button
        variant="text"
        icon="add"
        label={t("orders.form.addStop")}
        disabled={fields.length >= MAX_STOPS}
        onPress={add}
        style={styles.add}
      />
    </Card>
  );
}

function StopFields({ form, index }: Props & { index: number }): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  const kind = useField<StopValues["kind"], OrderValues>(form, `stops.${index}.kind`);
  const time = useWatch({ control: form.control, name: `stops.${index}.time` });
  const [timed, setTimed] = useState(Boolean(time));

  const setKind = (value: StopValues["kind"]) => {
    kind.onChange(value);
    // The rule that this may have met is about the stops as a whole.
    if (form.getFieldState("stops").invalid) void form.trigger("stops");
  };
  const toggleTime = () => {
    form.setValue(`stops.${index}.time`, null, { shouldDirty: true, shouldValidate: true });
    setTimed(!timed);
  };

  return (
    <Stack gap="sm" style={styles.fields}>
      <TextField
        hideLabel
        form={form}
        name={`stops.${index}.place`}
        label={t("orders.form.stop", { number })}
        placeholder={t("orders.form.place")}
        autoCapitalize="words"
      />
      <Row wrap gap="md" justify="space-between">
        <ChoiceChips
          wrap
          label={t("orders.form.stopKind", { number })}
          options={stopKinds.map((value) => ({ value, label: t(`orders.stopKind.${value}`) }))}
          value={kind.value}
          onChange={setKind}
        />
        <PillButton
          variant="text"
          icon={timed ? "close" : "time-outline"}
          label={t(timed ? "orders.form.removeTime" : "orders.form.addTime")}
          onPress={toggleTime}
          style={styles.time}
        />
      </Row>
      {timed && (
        <DateTimeField
          hideLabel
          form={form}
          name={`stops.${index}.time`}
          label={t("orders.form.stopDate", { number })}
        />
      )}
    </Stack>
  );
}

// These controls take touches beyond their faces, and the margins take that room back.
const styles = StyleSheet.create({
  heading: { marginVertical: -space.sm, marginRight: -space.md },
  fields: { paddingBottom: space.xs },
  time: { marginVertical: -6, marginHorizontal: -space.md },
  add: { marginTop: -space.xs, marginBottom: -space.sm },
});
