export { ChipsField, FieldError, SelectField, SwitchField } from "./choice-fields";
export { DateTimeField, DayField } from "./date-fields";
export { FormScreen, FormSheet, SaveBar } from "./form-screen";
export { AmountField, DistanceField, NumberField } from "./number-fields";
export { RadioCard, RadioField } from "./radio-field";
export { PasswordField, TextField } from "./text-fields";
export { SaveDeclined, useApiForm, type ApiForm } from "./use-api-form";
export { useField, useTypedField, type FieldProps } from "./use-field";
export { mayLeave, useLeaveGuard } from "./use-leave-guard";
