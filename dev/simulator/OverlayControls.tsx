import { useRef, useState, type PointerEvent, type ReactNode } from 'react';

import { FloatingButtonFace } from '../../src/components/FloatingButtonFace';
import { clampToRange } from '../../src/domain/range';
import type { ControlPosition } from '../../src/services/nativeContract';
import type { SimulatedPhone } from './SimulatedPhone';

const HOLD_DELAY_MS = 400;
const DRAG_SLOP_PX = 6;

/** The floating button and the clear-region handle. */
export function OverlayControls({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { state } = phone.services.overlay;
  if (state === null) return null;
  const { floatingButton, clearRegionHandle, toggleControl } = state;
  return (
    <>
      {clearRegionHandle && (
        <DraggableControl
          label={clearRegionHandle.accessibilityLabel}
          position={clearRegionHandle.position}
          onDrag={(position, isReleased) =>
            phone.sendEvent({ type: 'clearRegionHandleMoved', position, isReleased })
          }
        >
          <div className="handle">⠿</div>
        </DraggableControl>
      )}
      {floatingButton && (
        <DraggableControl
          label="Floating button"
          position={floatingButton.position}
          onTap={() => phone.tapToggleControl('floatingButton')}
          onHold={(isHeld) => phone.sendEvent({ type: isHeld ? 'peekStarted' : 'peekEnded' })}
          onDrag={(position, isReleased) => {
            if (isReleased) phone.sendEvent({ type: 'floatingButtonMoved', position });
          }}
        >
          <FloatingButtonFace status={toggleControl.status} {...floatingButton} />
        </DraggableControl>
      )}
    </>
  );
}

interface DraggableControlProps {
  label: string;
  position: ControlPosition;
  onDrag(position: ControlPosition, isReleased: boolean): void;
  onTap?(): void;
  onHold?(isHeld: boolean): void;
  children: ReactNode;
}

function DraggableControl(props: DraggableControlProps): ReactNode {
  const { label, position, onDrag, onTap, onHold, children } = props;
  const pressRef = useRef<{ x: number; y: number; holdTimer: number; isHeld: boolean }>(null);
  const [draggedPosition, setDraggedPosition] = useState<ControlPosition | null>(null);

  function startPress(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const press = { x: event.clientX, y: event.clientY, holdTimer: 0, isHeld: false };
    press.holdTimer = window.setTimeout(() => {
      press.isHeld = onHold !== undefined;
      onHold?.(true);
    }, HOLD_DELAY_MS);
    pressRef.current = press;
  }

  function movePress(event: PointerEvent): void {
    const press = pressRef.current;
    if (press === null || press.isHeld) return;
    const distance = Math.hypot(event.clientX - press.x, event.clientY - press.y);
    if (draggedPosition === null && distance < DRAG_SLOP_PX) return;
    clearTimeout(press.holdTimer);
    setDraggedPosition(getPointerPosition(event));
    onDrag(getPointerPosition(event), false);
  }

  function endPress(): void {
    clearTimeout(pressRef.current?.holdTimer);
    if (pressRef.current?.isHeld) onHold?.(false);
    else if (draggedPosition) onDrag(draggedPosition, true);
    else onTap?.();
    pressRef.current = null;
    setDraggedPosition(null);
  }

  const { xFraction, yFraction } = draggedPosition ?? position;
  const [left, top] = [`${xFraction * 100}%`, `${yFraction * 100}%`];
  return (
    <div
      role="button"
      aria-label={label}
      className="control"
      style={{ left, top, translate: `-${left} -${top}` }}
      onPointerDown={startPress}
      onPointerMove={movePress}
      onPointerUp={endPress}
    >
      {children}
    </div>
  );
}

function getPointerPosition({ currentTarget, clientX, clientY }: PointerEvent): ControlPosition {
  const display = (currentTarget.parentElement ?? currentTarget).getBoundingClientRect();
  const range = { min: 0, max: 1 };
  return {
    xFraction: clampToRange((clientX - display.left) / display.width, range),
    yFraction: clampToRange((clientY - display.top) / display.height, range),
  };
}
