import { useNavigation } from '@react-navigation/native';

import { useProAccess } from '@/hooks/useProAccess';

/** Returns a function that opens Trends, through the Paywall on the free tier. */
export function useOpenTrends(): () => void {
  const navigation = useNavigation();
  const { runWithPro } = useProAccess();
  return () => runWithPro('trends', () => navigation.navigate('Trends'));
}
