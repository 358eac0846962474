/** Crashlytics has no web side, and the browser's console already shows the error. */
export const reportError: (error: unknown) => void = () => undefined;
