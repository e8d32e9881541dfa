const MAX_UNDO_STEP_COUNT = 200;

/** Immutable snapshots. The last element of `past` and the first of `future` adjoin `present`. */
export type UndoHistory<State> = { past: State[]; present: State; future: State[] };

export function createUndoHistory<State>(present: State): UndoHistory<State> {
  return { past: [], present, future: [] };
}

export function recordStep<State>(
  { past, present }: UndoHistory<State>,
  next: State,
): UndoHistory<State> {
  return { past: [...past, present].slice(-MAX_UNDO_STEP_COUNT), present: next, future: [] };
}

export function undoStep<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
