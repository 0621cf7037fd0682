export { RootStack as default } from '@/navigation/root-stack';

/** A screen opened by a link still has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };
