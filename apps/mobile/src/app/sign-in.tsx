export { SignInScreen as default } from '@/features/session/presentation/sign-in-screen';
