import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8000;

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

/** Returns the URL that the build configured. A debug build defaults to the host that serves its bundle. */
export function getApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (!__DEV__) {
    throw new Error('EXPO_PUBLIC_API_URL was not set for this release build');
  }
  const sourceCode = NativeModules.SourceCode as SourceCodeModule;
  const { hostname } = new URL(sourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
