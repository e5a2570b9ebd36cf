interface Place {
  /** An index among the feed's files. */
  file: number;
  line: number;
}

interface Tally {
  count: number;
  examples: (Place & { detail: string })[];
}

export const EXAMPLES_PER_REASON = 20;

/** Counts skipped rows by reason, and keeps the first few of each. */
export class SkippedRows {
  readonly byReason = new Map<string, Tally>();

  constructor(private readonly files: string[]) {}

  get count(): number {
    return [...this.byReason.values()].reduce((sum, { count }) => sum + count, 0);
  }

  add(reason: string, place: Place, detail: string, count = 1): void {
    const tally = this.byReason.get(reason) ?? { count: 0, examples: [] };
    this.byReason.set(reason, tally);
    tally.count += count;
    if (tally.examples.length < EXAMPLES_PER_REASON) tally.examples.push({ ...place, detail });
  }

  describe(): string[] {
    return [...this.byReason].flatMap(([reason, { count, examples }]) => [
      `Skipped ${count}: ${reason}`,
      ...examples.map(({ file, line, detail }) =>
        `  ${this.files.length > 1 ? `${this.files[file]}, ` : ''}line ${line} ${detail}`.trimEnd(),
      ),
      ...(count > examples.length ? [`  and ${count - examples.length} more`] : []),
    ]);
  }
}
