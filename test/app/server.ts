import { readFile } from './fake-file-system';
import { createStandIn } from '../stand-in/stand-in';

export const DRIVER_EMAIL = 'driver@example.com';

function describePhoto(uri) {
  const { width, height, byteCount } = readFile(uri);
  return { width, height, bytes: byteCount };
}

/** The API stand-in on Jest's fake clock, with clients that bypass the phone under test. */
export function createServer(options) {
  let deviceClockSkewMs = 0;
  const clock = { now: () => new Date(Date.now() - deviceClockSkewMs) };
  const standIn = createStandIn({ clock, describePhoto, ...options });
  const connectAs = (user) => standIn.connect(standIn.addUser(user).token);
  const moderatorApi = connectAs({ role: 'moderator' });

  return {
    ...standIn,
    connectAs,
    moderatorApi,
    driverApi: connectAs({ email: DRIVER_EMAIL }),

    addMappedProperty(details, map) {
      const id = standIn.addProperty(details);
      standIn.addMap(id, map);
      return moderatorApi.getProperty(id);
    },

    /** Changes `Date.now()` by `durationMs` without changing the server's time. */
    shiftDeviceClock(durationMs) {
      deviceClockSkewMs += durationMs;
      jest.setSystemTime(Date.now() + durationMs);
    },
  };
}
