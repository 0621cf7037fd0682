import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthorizedScreen } from '@/features/connections/presentation/authorized-screen';

export default function AuthorizedRoute(): ReactNode {
  const { code, error } = useLocalSearchParams<{ code?: string; error?: string }>();
  return <AuthorizedScreen code={code} error={error} />;
}
