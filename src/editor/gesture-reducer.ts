import isEqual from 'fast-deep-equal';

import { dragTarget, type DragResult } from './drag-target';
import type { EditResult } from './edit-result';
import type { EditTarget } from './hit-test';
import type { SnapSettings } from './snapping';
import type { DeckDesign } from '../engine/design/deck-design';
import { subtractPoints, type Point } from '../engine/geometry/point';

/** Every move is applied to the design of the press, so that snapping errors do not accumulate. */
type Press = { design: DeckDesign; target: EditTarget; point: Point };

export type GestureState =
  | { type: 'idle' }
  | { type: 'pointing'; press: Press }
  | { type: 'dragging'; press: Press; preview: DragResult };

/** Points are in plan mm. */
export type GestureEvent =
  | ({ type: 'press' } & Press)
  | { type: 'move'; point: Point; snapSettings: SnapSettings | null }
  | { type: 'release' }
  | { type: 'cancel' };

/** 'snap' reports a new guide. 'finish' occurs at most once per gesture, on its release. */
export type GestureEffect = { type: 'snap' } | { type: 'finish'; result: EditResult };

type GestureTransition = { state: GestureState; effect?: GestureEffect };

export const IDLE_GESTURE: GestureState = { type: 'idle' };

function hasNewGuide(preview: DragResult, previous: DragResult | null): boolean {
  return preview.guides.some(
    (guide) => !previous?.guides.some(({ start }) => isEqual(start, guide.start)),
  );
}

/** Returns the same `state` object for a move that snaps to the current preview. */
export function reduceGesture(state: GestureState, event: GestureEvent): GestureTransition {
  switch (event.type) {
    case 'press': {
      const { design, target, point } = event;
      return { state: { type: 'pointing', press: { design, target, point } } };
    }
    case 'move': {
      if (state.type === 'idle') return { state };
      const { press } = state;
      const previous = state.type === 'dragging' ? state.preview : null;
      const preview = dragTarget(press.design, {
        target: press.target,
        displacement: subtractPoints(event.point, press.point),
        snapSettings: event.snapSettings,
      });
      if (isEqual(preview, previous)) return { state };
      const isSnapping = preview.error === null && hasNewGuide(preview, previous);
      return {
        state: { type: 'dragging', press, preview },
        effect: isSnapping ? { type: 'snap' } : undefined,
      };
    }
    case 'release':
      return {
        state: IDLE_GESTURE,
        effect: state.type === 'dragging' ? { type: 'finish', result: state.preview } : undefined,
      };
    case 'cancel':
      return { state: IDLE_GESTURE };
  }
}
