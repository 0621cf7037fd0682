import { CrashScreen } from '@/navigation/crash-screen';

export { RootStack as default } from '@/navigation/root-stack';

export const ErrorBoundary = CrashScreen;

export const unstable_settings = {
  /** A screen opened by a link still has Home behind it. */
  anchor: '(tabs)',
  screenErrorBoundary: CrashScreen,
};
