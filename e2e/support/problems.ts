import type {BrowserContext, ConsoleMessage} from '@playwright/test';

const LOST_CONNECTION =
  /^Failed to load resource: net::ERR_|^WebSocket connection to .* failed/;
const REFUSED_REQUEST = /^Failed to load resource: .* status of 4\d\d/;

/** Chromium logs every failed request, though the app expects and handles these. */
function isExpected(message: ConsoleMessage) {
  const isAppFile = message.location().url.includes('/app/');
  return (
    LOST_CONNECTION.test(message.text()) ||
    (REFUSED_REQUEST.test(message.text()) && !isAppFile)
  );
}

/** Reports each uncaught exception and console error in any tab of a window. */
export function watchForProblems(
  context: BrowserContext,
  report: (problem: string) => void,
) {
  context.on('weberror', thrown => {
    report(thrown.error().stack || thrown.error().message);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !isExpected(message)) {
      report(`${message.text()} (${message.location().url})`);
    }
  });
}
