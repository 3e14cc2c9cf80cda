import { NativeModules } from 'react-native';
import { getApiUrl } from './getApiUrl';

afterEach(() => jest.restoreAllMocks());

it('uses the configured URL without its trailing slash', () => {
  expect(getApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

it("defaults to port 8000 of Metro's host in a debug build", () => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios',
  });

  expect(getApiUrl(undefined)).toBe('http://192.168.1.20:8000');
});

it('throws in a release build that has no URL', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(() => getApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
