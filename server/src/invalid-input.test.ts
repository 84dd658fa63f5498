import { errorBodySchema } from '@whichdoor/core/api/errors';
import { sendRouteRequest } from '@whichdoor/test/server/route-request';
import { ROUTE_SPECS } from '@whichdoor/test/server/route-specs';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const SERVICE_KEY = 'service-key-of-at-least-32-characters';

/** No field of any route accepts these. */
const INVALID_VALUES = {
  nulByte: 'a\0b',
  hugeString: 'x'.repeat(100_000),
  arrayOfStrings: ['a', 'b'],
};

/** Some fields accept some of these. */
const EDGE_CASE_VALUES = {
  missing: undefined,
  null: null,
  boolean: true,
  zero: 0,
  negative: -1,
  fraction: 1.5,
  pole: 90,
  denormal: Number.MIN_VALUE,
  int32Overflow: 2 ** 31,
  hugeNumber: Number.MAX_VALUE,
  infinity: 'Infinity',
  manyDigits: '9'.repeat(190),
  emptyString: '',
  longString: 'x'.repeat(5000),
  whitespace: ' \n',
  loneSurrogate: '\ud800',
  emoji: '🚚'.repeat(100),
  metacharacters: `'"\\%_:*&|!()`,
  unknownId: '00000000-0000-4000-8000-000000000000',
  earliestDate: '0000-01-01T00:00:00Z',
  latestDate: '9999-12-31T23:59:59-23:59',
  emptyArray: [],
  longArray: Array(500).fill(1),
  emptyObject: {},
  arrayLikeObject: { length: 6 },
};

const server = await startTestServer({ options: { residentServiceKey: SERVICE_KEY } });
afterAll(server.stop);

function listKeyPaths(value, prefix) {
  if (!(value instanceof Object)) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const keyPath = [...prefix, key];
    return [keyPath, ...listKeyPaths(child, keyPath)];
  });
}

/** Every field at any depth, and the JSON body as a whole. */
function listFieldPaths(input) {
  return listKeyPaths(input, []).filter((keyPath) => keyPath.length > 1 || keyPath[0] === 'body');
}

function replaceField(input, fieldPath, value) {
  const copy = structuredClone(input);
  const parent = fieldPath.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[fieldPath.at(-1)] = value;
  return copy;
}

/** Returns valid input, and a token with no more than the access that `spec` requires. */
async function createValidRequest({ access, createInput }) {
  const role = access === 'moderator' ? 'moderator' : 'user';
  const user = await server.addUser({ role, pro: access === 'pro' });
  const input = await createInput({ server, user });
  if (access === 'public') return { input };
  return { input, token: access === 'serviceKey' ? SERVICE_KEY : user.token };
}

/** Sends one request for each combination of a field of `spec` and an entry of `values`. */
async function sendMutatedRequests(spec, values) {
  const results = [];
  let request = await createValidRequest(spec);
  for (const fieldPath of listFieldPaths(request.input)) {
    for (const [valueName, value] of Object.entries(values)) {
      const input = replaceField(request.input, fieldPath, value);
      const { status } = await sendRouteRequest(server, spec.route, input, request.token);
      results.push({ field: fieldPath.join('.'), valueName, status });
      // The request may have changed state, and a 409 or 429 would mask the next result.
      if (status !== 400 && status !== 404) request = await createValidRequest(spec);
    }
  }
  return results;
}

test.each(ROUTE_SPECS)('$route succeeds with valid input', async (spec) => {
  const { input, token } = await createValidRequest(spec);
  const { status } = await sendRouteRequest(server, spec.route, input, token);
  expect(status).toBeOneOf([200, 201, 204]);
});

describe.each(ROUTE_SPECS.filter((spec) => spec.takesInput))('$route', (spec) => {
  test('rejects each invalid value in each field with a 4xx', async () => {
    const results = await sendMutatedRequests(spec, INVALID_VALUES);
    expect(results.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
  });

  test('gives no 5xx for any edge case value in any field', { timeout: 180_000 }, async () => {
    const results = await sendMutatedRequests(spec, EDGE_CASE_VALUES);
    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe('a request that cannot be parsed gets a JSON error', () => {
  const postCodeRequest = () => server.http.post('/auth/code').type('json');

  test.each([
    ['malformed JSON', 400, () => postCodeRequest().send('{"email":')],
    ['deeply nested JSON', 400, () => postCodeRequest().send('['.repeat(1e5) + ']'.repeat(1e5))],
    ['a body over 256 KB', 413, () => postCodeRequest().send({ email: 'x'.repeat(256 * 1024) })],
    ['a form instead of JSON', 400, () => postCodeRequest().type('form').send('email=a@b.co')],
    [
      'an unknown charset',
      400,
      () => postCodeRequest().type('application/json; charset=x').send('{}'),
    ],
    ['invalid gzip', 400, () => postCodeRequest().set('Content-Encoding', 'gzip').send('{}')],
    ['invalid percent-encoding', 400, () => server.http.delete('/resident/%E0%A4%A')],
  ])('%s gives %i', async (_description, expectedStatus, sendRequest) => {
    const { body } = await sendRequest().expect(expectedStatus);
    expect(errorBodySchema.safeParse(body).success).toBe(true);
  });
});
