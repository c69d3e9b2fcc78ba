// Crashlytics has no SDK for the web.
export const startCrashReporter = () => undefined;
