/** A list that cannot be read as a whole. `code` is one of the server's refusals. */
export class ListRefusal extends Error {
  constructor(code, details) {
    super(code);
    this.code = code;
    this.details = details;
  }
}
