import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlanScreen } from '@/features/forecast/presentation/plan/plan-screen';

export default function PlanRoute(): ReactNode {
  const { routeId, from, at } = useLocalSearchParams<{
    routeId: string;
    from?: string;
    at?: string;
  }>();
  return <PlanScreen routeId={routeId} from={from} at={at} />;
}
