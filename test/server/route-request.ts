import { plainJpeg } from './test-server';

const photo = await plainJpeg(800, 600);

/** Serializes arrays as repeated keys and objects as bracketed keys, as HTTP clients do. */
function flattenFields(fields) {
  return Object.entries(fields).flatMap(([name, value]) => {
    if (value === undefined) return [];
    if (Array.isArray(value)) return value.map((item) => [name, String(item)]);
    if (value instanceof Object) return Object.keys(value).map((key) => [`${name}[${key}]`, '1']);
    return [[name, String(value)]];
  });
}

/** Sends `input` to `route`, such as "PUT /notes/:propertyId", with an optional bearer `token`. */
export async function sendRouteRequest(server, route, input, token) {
  const { params, query = {}, body, form } = input;
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const queryString = new URLSearchParams(flattenFields(query));

  const request = server.http[method.toLowerCase()](`${path}?${queryString}`);
  if (token) request.auth(token, { type: 'bearer' });
  if (body !== undefined) request.type('json').send(JSON.stringify(body));
  if (form) {
    for (const [name, value] of flattenFields(form)) request.field(name, value);
    request.attach('photo', photo, 'map.jpg');
  }
  return request;
}
