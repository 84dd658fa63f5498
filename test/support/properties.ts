let houseNumber = 100;

/** A valid property, at an address of its own unless the test names one. */
export function propertyDetails(overrides = {}) {
  houseNumber += 2;
  return {
    name: 'Sample Court',
    street: `${houseNumber} Sample Rd`,
    city: 'Austin',
    region: 'TX',
    postalCode: '78745',
    lat: 30.2,
    lng: -97.8,
    ...overrides,
  };
}
