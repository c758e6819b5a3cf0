/** A merge was refused, because the stops' joined captions or typed names would not fit. */
export class MergedTextLimitError extends Error {
  readonly field: 'caption' | 'name';

  constructor(field: 'caption' | 'name', length: number, maxLength: number) {
    super(`The merged ${field} has ${length} characters, over the limit of ${maxLength}`);
    this.name = 'MergedTextLimitError';
    this.field = field;
  }
}
