// What is needed before sign-in, and brings the form libraries with it.
export { Toasts } from '../components/feedback/Toasts';
export { SignInScreen as SignIn } from '../features/auth/screens/SignInScreen';
