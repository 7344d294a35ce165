/** A list that cannot be read as a whole. `code` is one of the server's refusals. */
export class ListRefusal extends Error {
  constructor(code, details) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/** `{ list }` or `{ refusal }`, for one of several ways to read a file. */
export function attempt(read) {
  try {
    return { list: read() };
  } catch (error) {
    if (error instanceof ListRefusal) return { refusal: error };
    throw error;
  }
}
