/** Edit costs, as integers. */
export interface EditCosts {
  getSubstitutionCost(expected: string, actual: string): number;
  /** The cost of inserting or deleting `symbol`. */
  getGapCost(symbol: string): number;
}

/** A deletion has no `actualIndex`, and an insertion has no `expectedIndex`. */
interface AlignmentStep {
  expectedIndex?: number;
  actualIndex?: number;
  cost: number;
}

/** Entry `n` is the least cost of aligning the input so far with the first `n` expected symbols. */
export type CostRow = Int32Array;

/**
 * Weighted edit distance against a fixed sequence of symbols: words or sounds.
 * Rows are exposed so that live input pays only for its new symbols.
 */
export class Aligner {
  private readonly deletionCosts: number[];
  private readonly substitutionCostsBySymbol = new Map<string, number[]>();

  constructor(
    private readonly expected: readonly string[],
    private readonly costs: EditCosts,
  ) {
    this.deletionCosts = expected.map(symbol => costs.getGapCost(symbol));
  }

  createFirstRow(): CostRow {
    const row = new Int32Array(this.expected.length + 1);
    this.deletionCosts.forEach((cost, index) => {
      row[index + 1] = row[index]! + cost;
    });
    return row;
  }

  computeNextRow(previousRow: CostRow, symbol: string): CostRow {
    const { deletionCosts } = this;
    const { length } = deletionCosts;
    const substitutionCosts = this.getSubstitutionCosts(symbol);
    const insertionCost = this.costs.getGapCost(symbol);
    const row = new Int32Array(length + 1);
    let above = previousRow[0]!;
    let cost = above + insertionCost;
    row[0] = cost;
    // The loop makes no calls, even to Math.min: Hermes does not inline them.
    for (let index = 0; index < length; index++) {
      const substitution = above + substitutionCosts[index]!;
      above = previousRow[index + 1]!;
      const insertion = above + insertionCost;
      const deletion = cost + deletionCosts[index]!;
      cost = insertion < deletion ? insertion : deletion;
      cost = substitution < cost ? substitution : cost;
      row[index + 1] = cost;
    }
    return row;
  }

  /** Returns a least-cost alignment of all of `actual` with all expected symbols. */
  alignSequence(actual: readonly string[]): AlignmentStep[] {
    const rows = [this.createFirstRow()];
    actual.forEach((symbol, index) => {
      rows.push(this.computeNextRow(rows[index]!, symbol));
    });

    const steps: AlignmentStep[] = [];
    let expectedIndex = this.expected.length - 1;
    let actualIndex = actual.length - 1;
    while (expectedIndex >= 0 || actualIndex >= 0) {
      const row = rows[actualIndex + 1]!;
      const total = row[expectedIndex + 1]!;
      const deletion = this.deletionCosts[expectedIndex];
      if (deletion !== undefined && total === row[expectedIndex]! + deletion) {
        steps.push({ expectedIndex: expectedIndex--, cost: deletion });
        continue;
      }
      const symbol = actual[actualIndex]!;
      const cost = this.getSubstitutionCosts(symbol)[expectedIndex];
      const isSubstitution =
        cost !== undefined &&
        total === rows[actualIndex]![expectedIndex]! + cost;
      steps.push(
        isSubstitution
          ? { expectedIndex: expectedIndex--, actualIndex, cost }
          : { actualIndex, cost: this.costs.getGapCost(symbol) },
      );
      actualIndex--;
    }
    return steps.reverse();
  }

  private getSubstitutionCosts(actual: string): number[] {
    let costs = this.substitutionCostsBySymbol.get(actual);
    if (!costs) {
      costs = this.expected.map(expected =>
        this.costs.getSubstitutionCost(expected, actual),
      );
      this.substitutionCostsBySymbol.set(actual, costs);
    }
    return costs;
  }
}
