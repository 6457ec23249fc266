export { useCategoryName } from "./use-category-name";
export { useDisclosure } from "./use-disclosure";
export { errorCode, useErrorText } from "./use-error-text";
export { FormatProvider, useFormat, useToday } from "./use-format";
export { useIsShown } from "./use-is-shown";
