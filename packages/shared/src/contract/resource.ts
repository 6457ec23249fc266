import * as z from "zod";
import type { Permission } from "../rbac/permissions";
import { idInput, noData, pageOf, shape } from "./fields";
import type { Route, Topic } from "./route";

type Shape = z.core.$ZodShape;
type Optional<Fields extends Shape> = { [Name in keyof Fields]: z.ZodOptional<Fields[Name]> };

type Resource<Item, Fields, Editable, Filters> = {
  path: Route["path"];
  noun: string;
  read: Permission;
  write: Permission;
  /** The topics on which its reads depend. */
  follows: readonly Topic[];
  /** The topics that its writes touch. */
  changes: readonly Topic[];
  record: Item;
  /** What a create takes. A PATCH takes any of them. */
  fields: Fields;
  /** What only a PATCH takes. */
  editable: Editable;
  filters: Filters;
};

type MemberRoute<Method, Input extends Shape, Output> = Pick<Route, "path" | "summary" | "topics"> & {
  method: Method;
  access: Permission;
  input: z.ZodObject<Input>;
  output: Output;
};

type ResourceRoutes<Item extends z.ZodType, Fields extends Shape, Editable extends Shape, Filters extends Shape> = {
  list: MemberRoute<"GET", Filters & typeof shape.page, ReturnType<typeof pageOf<Item>>>;
  get: MemberRoute<"GET", typeof shape.byId, Item>;
  create: MemberRoute<"POST", Fields & typeof shape.create, Item>;
  update: MemberRoute<"PATCH", Optional<Fields & Editable> & typeof shape.update, Item>;
  remove: MemberRoute<"DELETE", typeof shape.byId, typeof noData>;
};

/** The five routes of a REST resource. */
export function resourceRoutes<
  Item extends z.ZodType,
  Fields extends Shape,
  Editable extends Shape,
  Filters extends Shape,
>(resource: Resource<Item, Fields, Editable, Filters>): ResourceRoutes<Item, Fields, Editable, Filters> {
  const { path, noun, record, fields, editable, filters } = resource;
  const reading = { method: "GET", access: resource.read, topics: resource.follows } as const;
  const writing = { access: resource.write, topics: resource.changes };
  const one = { path: `${path}/:id`, input: idInput, output: record } as const;
  const changeable = z.object({ ...fields, ...editable }).partial().shape as Optional<Fields & Editable>;
  const inputOf = <Own extends Shape, Common extends Shape>(own: Own, common: Common): z.ZodObject<Own & Common> =>
    z.object({ ...own, ...common }) as z.ZodObject<Own & Common>;
  return {
    list: {
      ...reading,
      path,
      summary: `List each ${noun}`,
      input: inputOf(filters, shape.page),
      output: pageOf(record),
    },
    get: { ...reading, ...one, summary: `Read one ${noun}` },
    create: {
      ...writing,
      method: "POST",
      path,
      summary: `Add one ${noun}`,
      input: inputOf(fields, shape.create),
      output: record,
    },
    update: {
      ...writing,
      ...one,
      method: "PATCH",
      summary: `Change one ${noun}`,
      input: inputOf(changeable, shape.update),
    },
    remove: { ...writing, ...one, method: "DELETE", summary: `Delete one ${noun}`, output: noData },
  };
}
