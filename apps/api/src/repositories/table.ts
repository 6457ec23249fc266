/** A value to equal, a list to be in, a value to differ from, inclusive bounds, or text to contain in any case. */
export type Condition<Value> =
  | Value
  | { in: readonly NonNullable<Value>[] }
  | { not: Value }
  | { from?: NonNullable<Value>; to?: NonNullable<Value> }
  | { contains: string };

/** Rows that meet every condition, one of `any` and each of `all`. A condition left undefined is none. */
export type Where<Row> = { [Field in keyof Row]?: Condition<Row[Field]> } & {
  any?: readonly Where<Row>[];
  all?: readonly Where<Row>[];
};

export type Sort<Field> = { by: readonly Field[]; descending?: boolean };

export type FindOptions<Row> = {
  sort?: Sort<keyof Row & string>;
  /** Start behind the row that has these values in the sort's fields. */
  after?: readonly unknown[];
  limit?: number;
};

/** One table. `Read` is the stored row with what the store works out beside it, which writes ignore. */
export type Table<Row extends { id: string }, Read extends Row = Row> = {
  get(id: string): Promise<Read | undefined>;
  find(where: Where<Read>, options?: FindOptions<Read>): Promise<Read[]>;
  /** Like `find`, for a reader of many rows that needs few of their fields. */
  pick<Field extends keyof Read & string>(
    fields: readonly Field[],
    where: Where<Read>,
    options?: FindOptions<Read>,
  ): Promise<Pick<Read, Field>[]>;
  ids(where: Where<Read>, options?: FindOptions<Read>): Promise<string[]>;
  has(where: Where<Read>): Promise<boolean>;
  insert(rows: Row | readonly Row[]): Promise<void>;
  update(where: Where<Row>, changes: Partial<Row>): Promise<void>;
  /** Returns how many rows went. */
  remove(where: Where<Row>): Promise<number>;
};

export type Measure<Fact> = { [Field in keyof Fact]: Fact[Field] extends number ? Field : never }[keyof Fact] & string;

/** Sums the fields `of` the matching rows for each group. With nothing to group `by`, it gives exactly one row. */
export type Summer<Fact> = <By extends keyof Fact & string, Of extends Measure<Fact>>(query: {
  where: Where<Fact>;
  by: readonly By[];
  of: readonly Of[];
}) => Promise<Pick<Fact, By | Of>[]>;
