export { createAnimations } from '@tamagui/animations-css/extras';

export const QUICK = 'ease-out 150ms';
