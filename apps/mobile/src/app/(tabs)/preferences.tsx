export { PreferencesScreen as default } from '@/features/preferences/presentation/preferences-screen';
