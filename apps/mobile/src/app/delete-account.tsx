export { DeleteAccountScreen as default } from '@/features/session/presentation/delete-account-screen';
