import type {SearchTerm} from '../search';

/** Rows in up to 256 blocks, so that one look at a block's text can rule it out. */
export class SearchIndex<Row extends {searchText: string}> {
  private readonly blocks = new Map<string, {rows: Row[]; text?: string}>();

  /** An edited row keeps its place, so that it stays among a search's first results. */
  replace(id: string, previous?: Row, row?: Row) {
    const key = id.slice(0, 2);
    let block = this.blocks.get(key);
    if (!block) this.blocks.set(key, (block = {rows: []}));
    const place = previous ? block.rows.indexOf(previous) : block.rows.length;
    if (row) block.rows[place] = row;
    else block.rows.splice(place, 1);
    block.text = undefined;
  }

  /** Every row that matches, among some that do not. */
  *candidates(terms: SearchTerm[]) {
    for (const block of this.blocks.values()) {
      const all = (block.text ??= block.rows.map(row => row.searchText).join());
      if (terms.every(({text}) => all.includes(text))) yield* block.rows;
    }
  }
}
