import type { NavigatorScreenParams } from "@react-navigation/native";
import type * as z from "zod";
import type { ParamRules, TabName } from "./define-screen";
import type { screens } from "./screens";

export type ScreenName = keyof typeof screens;

type SchemaOf<Name extends ScreenName> = z.ZodObject<(typeof screens)[Name]["params"]>;
export type ParamsIn<Name extends ScreenName> = z.input<SchemaOf<Name>>;
export type ParamsOf<Name extends ScreenName> = z.output<SchemaOf<Name>>;

type ParamList<Names extends ScreenName> = {
  [Name in Names]: Record<never, never> extends ParamsIn<Name> ? ParamsIn<Name> | undefined : ParamsIn<Name>;
};

export type TabParams = ParamList<TabName>;
export type StackParams = ParamList<Exclude<ScreenName, TabName>> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
};

/** The params that pass their rules, or null when one that the screen cannot do without is missing or wrong. */
export function readParams(rules: ParamRules, given: object = {}): object | null {
  const params: Record<string, unknown> = {};
  for (const [name, rule] of Object.entries(rules)) {
    const asGiven = rule.safeParse((given as Record<string, unknown>)[name]);
    const result = asGiven.success ? asGiven : rule.safeParse(undefined);
    if (!result.success) return null;
    if (result.data !== undefined) params[name] = result.data;
  }
  return params;
}
