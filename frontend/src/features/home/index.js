export { CODE_INPUT } from './codeInput';
export { letteringOf } from './spelling';
