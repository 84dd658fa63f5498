/** The device's part of an upload, for Node. Here a photo's uri is a data: URL. */
export async function sendMultipart({ url, headers, fields, fileField, uri, signal, onProgress }) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  const photo = await fetch(uri);
  body.append(fileField, await photo.blob(), 'map.jpg');

  const response = await fetch(url, { method: 'POST', headers, body, signal });
  onProgress(1);
  return { status: response.status, headers: response.headers, body: await response.text() };
}
