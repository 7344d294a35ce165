const isCode = (message) => /^[a-z_]+$/.test(message);

function describe(issue) {
  if (isCode(issue.message)) return { code: issue.message, ...issue.params };
  if (issue.code === 'too_small') {
    const count = Number(issue.minimum);
    if (issue.origin === 'string') return count === 1 ? { code: 'required' } : { code: 'too_short', count };
    return { code: issue.origin === 'array' ? 'too_few' : 'too_small', count };
  }
  if (issue.code === 'too_big') {
    const code = { string: 'too_long', array: 'too_many' }[issue.origin] ?? 'too_big';
    return { code, count: Number(issue.maximum) };
  }
  return { code: (issue.input ?? '') === '' ? 'required' : 'invalid' };
}

/**
 * Parses `input`, giving `{ value }` or `{ fields }`. `fields` holds the first problem of each field,
 * as `{ code, count? }`; the app shows it with the text `problems.<code>`.
 */
export function checkInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const fields = {};
  // Asking zod for the offending inputs takes its slow path, so only a refusal pays for it.
  for (const issue of schema.safeParse(input, { reportInput: true }).error.issues) {
    fields[issue.path.join('.')] ??= describe(issue);
  }
  return { fields };
}
