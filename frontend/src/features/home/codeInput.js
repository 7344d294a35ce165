/** For a field that takes a code or a password: the keyboard must neither correct it nor learn it. */
export const CODE_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
};
