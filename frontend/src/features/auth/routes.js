import { SignInScreen } from './screens/SignInScreen';

export default [{ name: 'SignIn', path: 'sign-in', roles: [], getComponent: () => SignInScreen }];
