import { useCallback, useEffect, useState } from 'react';

import type { Plan } from '@/domain/plans';
import { useServices } from '@/hooks/useAppContext';

interface PlansRequest {
  /** Empty while loading and after a failure. */
  plans: Plan[];
  hasFailed: boolean;
  loadPlans: () => void;
}

export function usePlans(): PlansRequest {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  const loadPlans = useCallback(() => {
    setHasFailed(false);
    billing.loadPlans().then(setPlans, () => setHasFailed(true));
  }, [billing]);

  useEffect(loadPlans, [loadPlans]);

  return { plans, hasFailed, loadPlans };
}
