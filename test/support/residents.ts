/** A valid profile, at an address that no test property has. */
export function residentProfile(overrides = {}) {
  return {
    resId: 'K7P2QX',
    firstName: 'Dana',
    street: '9 Elsewhere Ln',
    phone: '+15125550142',
    unitNumber: '1204',
    active: true,
    ...overrides,
  };
}
