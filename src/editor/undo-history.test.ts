import { createUndoHistory, recordStep, redoStep, undoStep } from './undo-history';

const history = recordStep(recordStep(createUndoHistory('a'), 'b'), 'c');

test('undoStep restores the previous state', () => {
  expect(undoStep(history)).toEqual({ past: ['a'], present: 'b', future: ['c'] });
});

test('redoStep reverses undoStep', () => {
  expect(redoStep(undoStep(history))).toEqual(history);
});

test('recordStep discards the redo steps', () => {
  expect(recordStep(undoStep(history), 'd')).toEqual({
    past: ['a', 'b'],
    present: 'd',
    future: [],
  });
});

test('undoStep ignores an empty past', () => {
  expect(undoStep(createUndoHistory('a')).present).toBe('a');
});

test('redoStep ignores an empty future', () => {
  expect(redoStep(history)).toBe(history);
});

test('recordStep keeps the latest 200 steps', () => {
  const states = Array.from({ length: 300 }, (_, index) => index + 1);
  const { past } = states.reduce(recordStep, createUndoHistory(0));
  expect(past).toHaveLength(200);
  expect(past[0]).toBe(100);
});
