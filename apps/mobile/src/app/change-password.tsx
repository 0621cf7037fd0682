export { ChangePasswordScreen as default } from '@/features/session/presentation/change-password-screen';
