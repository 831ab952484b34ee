import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8080;

/**
 * Returns `configuredUrl` without a trailing slash. Only a debug build can lack
 * one; it uses the development server on the host that served its bundle.
 */
export const resolveApiUrl = (configuredUrl: string | undefined): string => {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${bundleUrl.hostname}:${DEVELOPMENT_SERVER_PORT}`;
};
