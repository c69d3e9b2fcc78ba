import Constants from 'expo-constants';

type Sdk = typeof import('@react-native-firebase/crashlytics');

export interface CrashReporter {
  record(error: Error): void;
  identify(userId: string): Promise<unknown>;
}

/** Starting the SDK also installs its handler of unhandled errors. Without config files it is not even linked. */
export function startCrashReporter(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws where it is not linked
  const sdk: Sdk = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  return {
    record: (error) => sdk.recordError(crashlytics, error),
    identify: (userId) => sdk.setUserId(crashlytics, userId),
  };
}
