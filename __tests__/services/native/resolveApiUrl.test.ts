import { NativeModules } from 'react-native';

import { resolveApiUrl } from '@services/native/resolveApiUrl';

test.each(['https://example.com/api', 'https://example.com/api/'])(
  'returns %s without a trailing slash',
  configuredUrl => {
    expect(resolveApiUrl(configuredUrl)).toBe('https://example.com/api');
  },
);

test.each([undefined, ''])(
  'uses the host of the bundle when the address is %p',
  configuredUrl => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
      scriptURL: 'http://10.0.2.2:8081/index.bundle?platform=android',
    });

    expect(resolveApiUrl(configuredUrl)).toBe('http://10.0.2.2:8080');
  },
);
