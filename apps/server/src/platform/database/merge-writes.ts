import { cellsOf, type BulkSql, type BulkStatement, type RowAct } from './bulk-sql';

export interface Write extends RowAct {
  verb: 'insert' | 'update' | 'delete';
}

export interface MergedWrites {
  statement: BulkStatement;
  rows: unknown[][];
}

/**
 * Merges independent lists of writes into few statements. Each list keeps its own order, so a
 * parent row is still written before its child, and a row deleted before it is made again.
 */
export function mergeWrites(bulkSql: BulkSql, lists: Write[][]): MergedWrites[] {
  const merged: MergedWrites[] = [];
  for (const writes of lists) {
    let reached = -1;
    for (const run of runsOf(bulkSql, writes)) {
      const at = merged.findIndex((known, at) => at > reached && known.statement === run.statement);
      reached = at === -1 ? reached + 1 : at;
      if (at === -1) merged.splice(reached, 0, run);
      else merged[at]?.rows.push(...run.rows);
    }
  }
  return merged;
}

/** Groups neighbouring writes of one shape. */
function runsOf(bulkSql: BulkSql, writes: Write[]): MergedWrites[] {
  const runs: MergedWrites[] = [];
  for (const write of writes) {
    const statement = bulkSql.statementFor(write);
    const cells = cellsOf(statement, write);
    const run = runs.at(-1);
    if (run?.statement === statement) run.rows[placeIn(run, cells)] = cells;
    else runs.push({ statement, rows: [cells] });
  }
  return runs;
}

/** One statement changes a row only once, so the later of two changes takes the earlier's place. */
function placeIn({ statement: { verb, where }, rows }: MergedWrites, cells: unknown[]): number {
  const picksSameRow = (earlier: unknown[]) => where.every((_, at) => earlier[at] === cells[at]);
  const earlier = verb === 'update' ? rows.findIndex(picksSameRow) : -1;
  return earlier === -1 ? rows.length : earlier;
}
