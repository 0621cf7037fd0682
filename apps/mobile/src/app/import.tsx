export { ImportScreen as default } from '@/features/routes/presentation/import-screen';
