export { AccountScreen as default } from '@/features/session/presentation/account-screen';
