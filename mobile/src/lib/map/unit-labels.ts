import type { Pin } from '@whichdoor/core/api/maps';
import type { Resident } from '@whichdoor/core/api/residents';
import { toUnitQuery, type UnitMatch } from '@whichdoor/core/units/match';

const BUILDING_PREFIX_PATTERN = /^(building|bldg\.?)\s*/i;

interface UnitLabels {
  /** The text above the marker on the map. */
  marker: string;
  title: string;
  detail: string;
}

function formatUnitList({ units }: Pin): string {
  if (!units) return '';
  return /[-–,]/.test(units) ? `Units ${units}` : `Unit ${units}`;
}

/** The display text for `pin`, which must be one of `match.pins`. */
export function getUnitLabels(match: UnitMatch, pin: Pin): UnitLabels {
  const building = pin.building?.replace(BUILDING_PREFIX_PATTERN, '');

  switch (match.kind) {
    case 'unit':
      return {
        marker: `Unit ${match.unit}`,
        title: building ? `Building ${building}` : `Unit ${match.unit}`,
        detail: building || pin.units !== match.unit ? formatUnitList(pin) : '',
      };
    case 'building':
      return {
        marker: `Building ${building}`,
        title: `Building ${building}`,
        detail: match.unit ? `Unit ${match.unit} isn't listed here` : formatUnitList(pin),
      };
    case 'guess':
      return {
        marker: 'Best guess',
        title: building ? `Probably building ${building}` : 'Probably here',
        detail: 'A guess, so check the signs',
      };
  }
}

export function getResidentUnitQuery({ unitNumber, buildingNumber }: Resident): string {
  return toUnitQuery({ unit: unitNumber, building: buildingNumber ?? undefined });
}

export function summarizeUnitMatch(match: UnitMatch): string {
  const [pin, ...otherPins] = match.pins;
  if (!pin || otherPins.length > 0) return `${match.pins.length} possible places`;
  if (match.kind === 'unit' && !pin.building) return 'Marked on the map';

  const { title } = getUnitLabels(match, pin);
  const isUnitUnlisted = match.kind === 'building' && match.unit && pin.units;
  return isUnitUnlisted ? `${title}, unit not listed` : title;
}
