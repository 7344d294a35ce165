/** The letters and digits of a code: "47 11#" and "4711" open the same lock. */
export const codeCharacters = (code) => code.toLowerCase().replace(/[\s#*.,/_-]/g, '') || code;

export const isSameCode = (one, other) => codeCharacters(one) === codeCharacters(other);
