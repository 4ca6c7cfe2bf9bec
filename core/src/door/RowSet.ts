type Options<Row> = {
  groupOf?: (row: Row) => string | null;
  /** Hears each row come (1) and go (-1), to keep running totals. */
  onCount?: (row: Row, sign: 1 | -1) => void;
  index?: {replace: (id: string, previous?: Row, row?: Row) => void};
};

/** Rows by id. What operations change is kept apart from what the database holds. */
export class RowSet<Row extends {id: string}> {
  /** Rises with every change, so that a screen knows when to look again. */
  version = 0;
  private readonly rows = new Map<string, Row>();
  private readonly groups = new Map<string, Row[]>();
  private readonly beforeChange = new Map<string, Row | undefined>();
  private readonly options: Options<Row>;

  constructor(options: Options<Row> = {}) {
    this.options = options;
  }

  get(id: string | null | undefined) {
    return id ? this.rows.get(id) : undefined;
  }

  values() {
    return this.rows.values();
  }

  all() {
    return [...this.rows.values()];
  }

  inGroup(key: string): readonly Row[] {
    return this.groups.get(key) ?? [];
  }

  /** Takes rows from the database. */
  load(rows: Row[]) {
    for (const row of rows) this.store(row.id, row);
  }

  unload(ids = [...this.rows.keys()]) {
    for (const id of ids) this.store(id, undefined);
  }

  /** Adds or edits a row on an operation's behalf. */
  change(row: Row) {
    if (!this.beforeChange.has(row.id))
      this.beforeChange.set(row.id, this.rows.get(row.id));
    this.store(row.id, row);
  }

  changed() {
    const added: Row[] = [];
    const edited: Row[] = [];
    for (const [id, before] of this.beforeChange) {
      const row = this.rows.get(id);
      if (row) (before ? edited : added).push(row);
    }
    return {added, edited};
  }

  dropChanges() {
    for (const [id, before] of this.beforeChange) this.store(id, before);
    this.beforeChange.clear();
  }

  private store(id: string, row: Row | undefined) {
    const previous = this.rows.get(id);
    if (previous) this.count(previous, -1);
    if (row) {
      this.rows.set(id, row);
      this.count(row, 1);
    } else {
      this.rows.delete(id);
    }
    this.options.index?.replace(id, previous, row);
    this.version += 1;
  }

  private count(row: Row, sign: 1 | -1) {
    this.options.onCount?.(row, sign);
    const key = this.options.groupOf?.(row);
    if (!key) return;
    const group = this.groups.get(key);
    if (!group) this.groups.set(key, [row]);
    else
      this.groups.set(
        key,
        sign > 0 ? [...group, row] : group.filter(other => other !== row),
      );
  }
}
