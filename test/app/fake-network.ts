import { UnreachableError } from '@/lib/api/failures';

/** A request that gets no response until `signal` aborts it. */
export function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/**
 * One phone's connection to `server`, with fault injection. A `method` is the name of an
 * `ApiClient` method, or 'downloadFile'.
 */
export function createFakeNetwork(server) {
  const listeners = new Set();
  const interceptors = new Map();
  const requestedMethods = [];
  let isReachable = true;

  async function sendRequest(method, send, args = []) {
    requestedMethods.push(method);
    if (!isReachable) throw new UnreachableError();
    return interceptors.has(method) ? interceptors.get(method)(send, ...args) : send();
  }

  function connectApi(token, observer) {
    const client = {};
    for (const [method, callServer] of Object.entries(server.connect(token, observer))) {
      client[method] = (...args) =>
        sendRequest(method, () => callServer(...args), args).catch((error) => {
          if (error instanceof UnreachableError) observer?.onUnreachable();
          throw error;
        });
    }
    return client;
  }

  /** `handler` receives a function that sends the request, followed by the request's arguments. */
  function interceptRequests(method, handler) {
    interceptors.set(method, handler);
    return () => interceptors.delete(method);
  }

  return {
    sendRequest,
    connectApi,
    interceptRequests,
    countRequests: (method) => requestedMethods.filter((name) => name === method).length,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** An outage that the OS does not report. */
    setReachable(value) {
      isReachable = value;
    },

    /** Airplane mode, which the OS reports. */
    setConnected(value) {
      isReachable = value;
      for (const listener of listeners) listener(value);
    },

    /** Returns a function that ends the failures. */
    failRequests: (method, error) => interceptRequests(method, () => Promise.reject(error)),

    /** The server handles each request, but its response waits for the returned function. */
    delayResponses(method) {
      let releaseResponses;
      const released = new Promise((resolve) => (releaseResponses = resolve));
      interceptRequests(method, (send) => send().finally(() => released));
      return releaseResponses;
    },

    dropNextResponse(method) {
      const removeInterceptor = interceptRequests(method, async (send) => {
        removeInterceptor();
        await send();
        throw new UnreachableError();
      });
    },
  };
}
