import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Real replies arrive when they like, so React is not asked to expect every update inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
