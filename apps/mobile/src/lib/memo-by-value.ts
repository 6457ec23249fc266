import { replaceEqualDeep } from "@tanstack/react-query";
import { memo, type FunctionComponent } from "react";

/** A `memo` that compares contents. One new row moves the rest of a cached list, which makes new objects of them all. */
export function memoByValue<Props extends object>(component: FunctionComponent<Props>): FunctionComponent<Props> {
  return memo(component, (before, after) => replaceEqualDeep(before, after) === before);
}
