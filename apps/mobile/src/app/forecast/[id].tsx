import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResultScreen } from '@/features/forecast/presentation/result-screen';

export default function ResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultScreen id={id} />;
}
