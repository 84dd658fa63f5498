/** Collects console errors, console warnings and uncaught exceptions. */
export function createConsoleMonitor() {
  const messages = [];
  const allowedPatterns = [];

  return {
    watchContext(browserContext) {
      browserContext.on('weberror', (webError) => messages.push(String(webError.error())));
      browserContext.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.text()} ${message.location().url}`);
      });
    },

    allowMessage(pattern) {
      allowedPatterns.push(pattern);
    },

    /** Chromium logs an error for every response with a status of 400 or above. */
    allowHttpStatus(status) {
      allowedPatterns.push(new RegExp(`responded with a status of ${status}`));
    },

    getUnexpectedMessages() {
      return messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text)));
    },
  };
}
