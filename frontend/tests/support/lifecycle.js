import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Real replies arrive when they like, so React is not asked to expect every update inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// The translator logs each value that a text names and does not get.
const missingValues = [];
const logError = console.error;
console.error = (message, ...rest) =>
  /^No value for/.test(message) ? missingValues.push(message) : logError(message, ...rest);

afterEach(() => expect([...new Set(missingValues.splice(0))]).toEqual([]));
