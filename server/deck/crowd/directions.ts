import type { Pace } from '../pace';
import { addScaled, dot, scatter, type Vector } from '../vectors';

const ROUNDS = 4;
const NEGLIGIBLE = 1e-3;

/** A table of ones and zeros: each row lists the columns that hold a one. */
export interface LikeTable {
  rows: number[][];
  columnMeans: Vector;
}

/** The centred table, transposed, times a value per row. */
function perColumn({ rows, columnMeans }: LikeTable, byRow: Vector): Vector {
  const byColumn = new Float32Array(columnMeans.length);
  let total = 0;
  rows.forEach((columns, row) => {
    const value = byRow[row] ?? 0;
    total += value;
    for (const column of columns) byColumn[column] = (byColumn[column] ?? 0) + value;
  });
  addScaled(byColumn, columnMeans, -total);
  return byColumn;
}

/** The centred table times a value per column. */
function perRow({ rows, columnMeans }: LikeTable, byColumn: Vector): Vector {
  const centre = dot(columnMeans, byColumn);
  return Float32Array.from(rows, (columns) => {
    let sum = -centre;
    for (const column of columns) sum += byColumn[column] ?? 0;
    return sum;
  });
}

/**
 * The main ways in which the rows differ, each as a value per column: a truncated SVD by subspace
 * iteration. Summed over the directions, the product of two columns' values is close to their
 * covariance times the number of rows.
 */
export async function mainDirections(
  table: LikeTable,
  count: number,
  pace: Pace,
): Promise<Vector[]> {
  let seed = 0;
  const directions: Vector[] = [];
  await pace(count, () => directions.push(table.columnMeans.map(() => scatter(++seed) - 0.5)));

  for (let round = 0; round < ROUNDS; round++) {
    const previous = directions.splice(0);
    const basis: Vector[] = [];
    await pace(previous.length, (position) => {
      const byRow = perRow(table, previous[position] as Vector);
      const fullLength = Math.sqrt(dot(byRow, byRow));
      for (const earlier of basis) addScaled(byRow, earlier, -dot(earlier, byRow));
      const length = Math.sqrt(dot(byRow, byRow));
      if (length <= NEGLIGIBLE * fullLength) return;
      const unit = byRow.map((value) => value / length);
      basis.push(unit);
      directions.push(perColumn(table, unit));
    });
  }
  return directions;
}
