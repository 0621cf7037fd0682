export { createAnimations } from '@tamagui/animations-react-native';

export const QUICK = { type: 'timing', duration: 150 } as const;
