import type { Pin, PinLabel } from '@whichdoor/core/api/maps';
import { MAX_PINS_PER_MAP } from '@whichdoor/core/limits';
import { proposeNextLabel } from '@whichdoor/core/units/next-label';

import type { Point } from './geometry';

interface Snapshot {
  pins: Pin[];
  selectedIndex: number | null;
}

export interface PinEditorState extends Snapshot {
  undoStack: Snapshot[];
  /** Consecutive label edits share one undo step. */
  isEditingLabel: boolean;
}

export type PinEditorAction =
  | { type: 'add'; point: Point }
  | { type: 'select'; index: number }
  | { type: 'move'; index: number; point: Point }
  | { type: 'setLabel'; label: PinLabel }
  | { type: 'delete' }
  | { type: 'undo' };

export function createPinEditorState(pins: Pin[]): PinEditorState {
  return { pins, selectedIndex: null, undoStack: [], isEditingLabel: false };
}

export function hasLabel({ building, units }: Pin): boolean {
  return Boolean(building?.trim() || units?.trim());
}

export function getPinName({ building, units }: Pin): string {
  return building?.trim() || units?.trim() || '?';
}

function updatePin(pins: Pin[], targetIndex: number | null, changes: Partial<Pin>): Pin[] {
  return pins.map((pin, index) => (index === targetIndex ? { ...pin, ...changes } : pin));
}

function commitChange(
  state: PinEditorState,
  pins: Pin[],
  selectedIndex: number | null,
): PinEditorState {
  const snapshot = { pins: state.pins, selectedIndex: state.selectedIndex };
  return { pins, selectedIndex, undoStack: [...state.undoStack, snapshot], isEditingLabel: false };
}

export function reducePinEditor(state: PinEditorState, action: PinEditorAction): PinEditorState {
  const { pins, selectedIndex, undoStack } = state;

  switch (action.type) {
    case 'add': {
      if (pins.length >= MAX_PINS_PER_MAP) return state;
      const newPin = { ...proposeNextLabel(pins.filter(hasLabel)), ...action.point };
      return commitChange(state, [...pins, newPin], pins.length);
    }
    case 'select':
      return { ...state, selectedIndex: action.index, isEditingLabel: false };
    case 'move':
      return commitChange(state, updatePin(pins, action.index, action.point), action.index);
    case 'setLabel': {
      const updatedPins = updatePin(pins, selectedIndex, action.label);
      if (state.isEditingLabel) return { ...state, pins: updatedPins };
      return { ...commitChange(state, updatedPins, selectedIndex), isEditingLabel: true };
    }
    case 'delete': {
      const remainingPins = pins.filter((_, index) => index !== selectedIndex);
      return commitChange(state, remainingPins, null);
    }
    case 'undo': {
      const snapshot = undoStack.at(-1);
      if (!snapshot) return state;
      return { ...snapshot, undoStack: undoStack.slice(0, -1), isEditingLabel: false };
    }
  }
}
