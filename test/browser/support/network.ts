import { expect } from '@playwright/test';
import { SERVER_TIME_HEADER } from '@whichdoor/core/api/headers';

import { API_PATH } from '../harness/web-export';

export const ALL_REQUESTS = /./;
export const OUTAGE_MESSAGE = 'Whichdoor is unavailable for a moment. Try again.';

const isApiUrl = (url) => url.pathname.startsWith(`${API_PATH}/`);
const isAppAssetUrl = (url) => !isApiUrl(url);

/**
 * Injects network faults into one browser context. Each `pattern` is tested against the method and
 * path of an API request, such as "GET /properties?q=oak". Each method that takes a `pattern`
 * returns a function that removes the fault.
 */
export function createNetwork(browserContext, consoleMonitor) {
  const activeRequests = new Set();
  browserContext.on('request', (request) => activeRequests.add(request));
  browserContext.on('requestfinished', (request) => activeRequests.delete(request));
  browserContext.on('requestfailed', (request) => activeRequests.delete(request));

  async function interceptRequests(pattern, handleRoute) {
    let isActive = true;
    await browserContext.route(isApiUrl, (route, request) => {
      const { pathname, search } = new URL(request.url());
      const requestLine = `${request.method()} ${pathname.slice(API_PATH.length)}${search}`;
      return isActive && pattern.test(requestLine) ? handleRoute(route) : route.fallback();
    });
    return () => {
      isActive = false;
    };
  }

  return {
    /** Waits for every request that is not held. */
    waitForIdle: () => expect.poll(() => activeRequests.size).toBe(0),

    async goOffline() {
      consoleMonitor.allowMessage(/ERR_INTERNET_DISCONNECTED/);
      // A phone loads the app's code and fonts from its own storage, so those stay available.
      await browserContext.route(isAppAssetUrl, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await browserContext.setOffline(true);
    },

    goOnline: () => browserContext.setOffline(false),

    /** Matching requests stay pending until the fault is removed, which waits for their responses. */
    async holdRequests(pattern) {
      const heldRoutes = [];
      const stopIntercepting = await interceptRequests(pattern, (route) => {
        activeRequests.delete(route.request());
        heldRoutes.push(route);
      });
      return async () => {
        stopIntercepting();
        await Promise.all(heldRoutes.map((route) => route.fallback()));
        await Promise.all(heldRoutes.map((route) => route.request().response()));
      };
    },

    /** Matching requests fail without reaching the server. */
    dropRequests(pattern) {
      consoleMonitor.allowMessage(/ERR_CONNECTION_REFUSED/);
      return interceptRequests(pattern, (route) => route.abort('connectionrefused'));
    },

    /** Matching requests are processed by the server, but their responses are lost. */
    dropResponses(pattern) {
      consoleMonitor.allowMessage(/ERR_CONNECTION_RESET/);
      return interceptRequests(pattern, async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
      });
    },

    /** Matching requests get the API's response to a database outage. */
    rejectRequests(pattern) {
      consoleMonitor.allowHttpStatus(503);
      return interceptRequests(pattern, (route) =>
        route.fulfill({
          status: 503,
          headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
          json: { error: { code: 'unavailable', message: OUTAGE_MESSAGE } },
        }),
      );
    },
  };
}
