/** A failure that the user is told about: `code` picks its text, and `fields` puts it beside inputs. */
export class AppError extends Error {
  constructor(code, { status, fields, details, retryAfter, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { code, status, fields, details, retryAfter });
  }
}

/** The server read the request and said no, so nothing of it is stored. */
export const isRefusal = (error) => error.status >= 400 && error.status < 500;
