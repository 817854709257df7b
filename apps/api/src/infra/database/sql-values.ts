/** Collects the values of a statement that is put together from parts. */
export class SqlValues {
  readonly values: unknown[] = [];

  /** Gives the value's placeholder, such as `$3`. */
  add(value: unknown): string {
    return `$${this.values.push(value)}`;
  }
}
