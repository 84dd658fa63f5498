import { pinsInputSchema } from '@whichdoor/core/api/maps';
import { findUnit, toUnitQuery } from '@whichdoor/core/units/match';
import { describe, expect, it } from 'vitest';

import { drawPlan } from './plan';
import { DESIGNS } from '../designs';

describe.each(Object.values(DESIGNS).flat())('a plan of %s, %s, %s, %s', (...design) => {
  const { pins } = drawPlan({ name: 'Sample Court', street: '100 Sample Rd' }, design);

  it('has pins that the API would accept', () => {
    expect(pinsInputSchema.parse({ pins }).pins.length).toBeGreaterThan(10);
  });

  it('has pins that are each found by their own label', () => {
    for (const pin of pins) {
      const { building, units } = pin;
      if (building) {
        expect(findUnit(pins, building)).toMatchObject({ kind: 'building', pins: [pin] });
      }
      for (const unit of units?.match(/\d+/g) ?? []) {
        const match = findUnit(pins, toUnitQuery({ building, unit }));
        expect(match).toMatchObject({ kind: 'unit', pins: [pin] });
      }
    }
  });
});
