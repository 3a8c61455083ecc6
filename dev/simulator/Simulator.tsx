import { useEffect, useReducer, type ReactNode } from 'react';

import { Display } from './Display';
import { SidePanel } from './SidePanel';
import type { SimulatedPhone } from './SimulatedPhone';

const TICK_INTERVAL_MS = 50;

/** The fakes are plain mutable objects, so the simulator draws them again on each clock tick. */
export function Simulator({ phone }: { phone: SimulatedPhone }): ReactNode {
  const [, redraw] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(() => {
      if (phone.isClockRunning) phone.advanceTime(TICK_INTERVAL_MS);
      redraw();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [phone]);

  return (
    <main className="simulator">
      <Display phone={phone} />
      <SidePanel phone={phone} />
    </main>
  );
}
