import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlanScreen } from '@/features/forecast/presentation/plan/plan-screen';

export default function PlanRoute(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  return <PlanScreen routeId={routeId} />;
}
