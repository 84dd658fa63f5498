import { ApiError, parseInput } from '@whichdoor/core/api/errors';
import { residentInputSchema, resIdSchema } from '@whichdoor/core/api/residents';
import { z } from 'zod';

import { ADDRESS_TITLES, tidyAddress, tidyName } from './address';
import { parseDecimal } from './decimal';
import type { RowFormat } from './run-import';
import type { ResidentProfile } from '../residents/service';

function numbered(...words: string[]): string[] {
  return words.flatMap((word) => [`${word} number`, `${word} no`, word]);
}

const COLUMNS = {
  resId: { titles: ['res id', 'resident id'] },
  firstName: { titles: ['first name', 'given name', 'first'] },
  street: { titles: ADDRESS_TITLES.street },
  city: { titles: ADDRESS_TITLES.city, optional: true },
  region: { titles: ADDRESS_TITLES.region, optional: true },
  postalCode: { titles: ADDRESS_TITLES.postalCode, optional: true },
  phone: { titles: numbered('phone', 'mobile', 'mobile phone', 'cell', 'cell phone', 'telephone') },
  unitNumber: { titles: numbered('unit', 'apt', 'apartment') },
  buildingNumber: { titles: numbered('building', 'bldg'), optional: true },
  unitFloor: { titles: numbered('unit floor', 'floor'), optional: true },
  gateCode: { titles: ['gate code', 'access code', 'entry code'], optional: true },
  deliveryNotes: {
    titles: ['delivery notes', 'delivery note', 'delivery instructions', 'instructions', 'notes'],
    optional: true,
  },
  propertyId: { titles: ['property id'], optional: true },
  active: { titles: ['active', 'is active', 'status'], optional: true },
};

const activeSchema = z
  .stringbool({
    truthy: ['yes', 'y', 'true', 't', '1', 'active'],
    falsy: ['no', 'n', 'false', 'f', '0', 'inactive'],
    error: 'Active must be yes or no.',
  })
  .optional();

/** Results of a spreadsheet's automatic type conversion, which cannot be reversed. */
const CONVERSIONS = [
  // "0412" becomes "412.0" or "4.12E+02".
  { typeName: 'number', pattern: /^\d+\.(0+|\d+E\+\d+)$/i },
  // "3-12" becomes "12-Mar" or "3/12/2026".
  { typeName: 'date', pattern: /^[\d-]*(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[\d-]*$/ },
  { typeName: 'date', pattern: /^\d+\/\d+\/\d+$/ },
  // "2 A" becomes "2:00 AM".
  { typeName: 'time', pattern: /^\d+:00(:00)? [AP]M$/ },
];

function assertNotConverted(fieldLabel: string, text = ''): void {
  for (const { typeName, pattern } of CONVERSIONS) {
    if (pattern.test(text)) {
      throw new ApiError(
        'invalid_input',
        `${fieldLabel} was saved as a ${typeName} and may have changed: export the column as text.`,
      );
    }
  }
}

/** Error messages never quote a cell, because the report must not show a phone or a gate code. */
export const RESIDENT_ROWS: RowFormat<keyof typeof COLUMNS, ResidentProfile> = {
  columns: COLUMNS,
  keyName: 'ResID',
  keyOf: ({ resId }) => resId,

  parse(values) {
    const resId = parseInput(resIdSchema, values.resId);
    assertNotConverted('The unit', values.unitNumber);
    assertNotConverted('The building', values.buildingNumber);
    assertNotConverted('The gate code', values.gateCode);
    const profile = parseInput(residentInputSchema, {
      ...values,
      ...tidyAddress(values),
      firstName: values.firstName && tidyName(values.firstName),
      // A phone number exported as a float keeps all of its digits.
      phone: values.phone?.replace(/\.0$/, ''),
      unitFloor: values.unitFloor && parseDecimal(values.unitFloor),
      active: parseInput(activeSchema, values.active),
    });
    return { ...profile, resId };
  },
};
