import type { ReactNode } from "react";
import type { IconName } from "./icon";

/** One choice among chips, segments or the rows of a picker. */
export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  icon?: IconName;
  /** A picker shows it under the label, and searches it too. */
  detail?: string;
  /** A picker shows it at the end of the row. */
  trailing?: ReactNode;
};
