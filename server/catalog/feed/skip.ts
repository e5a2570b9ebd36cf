const LONGEST_QUOTE = 80;

/** Why a row is left out. Thrown without a stack trace, since a feed may hold a million of them. */
export class Skip {
  readonly detail: string;

  constructor(
    readonly reason: string,
    value?: string,
  ) {
    this.detail = value === undefined ? '' : JSON.stringify(value.slice(0, LONGEST_QUOTE));
  }
}
