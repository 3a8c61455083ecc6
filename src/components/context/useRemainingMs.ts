import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '../../domain/time';
import { useServices } from './AppContext';

/** Counts down to `deadlineMs` for display, once a second. The runtime owns the deadline. */
export function useRemainingMs(deadlineMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.getNowMs()), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [clock]);
  return Math.max(0, deadlineMs - nowMs);
}
