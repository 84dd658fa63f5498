import { MAX_PINS_PER_MAP } from '@whichdoor/core/limits';
import fc from 'fast-check';

import { createPinEditorState, reducePinEditor } from './pin-editor';

const PIN = { x: 0.1, y: 0.1, building: '3', units: '301-316' };
const POINT = { x: 0.5, y: 0.6 };
const ADD = { type: 'add', point: POINT };
const SELECT_FIRST = { type: 'select', index: 0 };
const MOVE_FIRST = { type: 'move', index: 0, point: POINT };
const DELETE = { type: 'delete' };
const UNDO = { type: 'undo' };

const setBuilding = (building) => ({ type: 'setLabel', label: { building } });

function applyActions(actions, pins = [PIN]) {
  return actions.reduce(reducePinEditor, createPinEditorState(pins));
}

test('an added pin continues the label pattern', () => {
  expect(applyActions([ADD]).pins[1]).toEqual({ ...POINT, building: '4', units: '401-416' });
});

test('an added pin is selected', () => {
  expect(applyActions([ADD]).selectedIndex).toBe(1);
});

test('no pin is added above the limit', () => {
  const pins = Array(MAX_PINS_PER_MAP).fill(PIN);
  expect(applyActions([ADD], pins).pins).toHaveLength(MAX_PINS_PER_MAP);
});

test('a moved pin keeps its label', () => {
  expect(applyActions([MOVE_FIRST]).pins).toEqual([{ ...PIN, ...POINT }]);
});

test('delete removes only the selected pin', () => {
  expect(applyActions([ADD, SELECT_FIRST, DELETE]).pins).toMatchObject([POINT]);
});

test('consecutive label edits are undone together', () => {
  const state = applyActions([SELECT_FIRST, setBuilding('1'), setBuilding('12'), UNDO]);
  expect(state.pins).toEqual([PIN]);
});

test('label edits of different pins are undone separately', () => {
  const state = applyActions([ADD, setBuilding('B'), SELECT_FIRST, setBuilding('A'), UNDO]);
  expect(state.pins.map(({ building }) => building)).toEqual(['3', 'B']);
});

test('undoing every action restores the initial pins', () => {
  const action = fc.constantFrom(ADD, SELECT_FIRST, MOVE_FIRST, DELETE, UNDO, setBuilding('9'));
  const invariant = fc.property(fc.array(action), (actions) => {
    const state = applyActions([...actions, ...actions.map(() => UNDO)]);
    expect(state).toMatchObject({ pins: [PIN], undoStack: [] });
  });
  fc.assert(invariant, { seed: 1 });
});
