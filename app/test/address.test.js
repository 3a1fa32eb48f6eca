import Constants from 'expo-constants';
import { apiAddress } from '../src/config/address';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://api.example.com/ ', 'HTTPS://api.example.com'],
  ['http://api.example.com', null],
  ['http://localhost:3000', null],
  ['api.example.com', null],
  ['', null],
])('a release build given %j uses %j', (configured, used) => {
  process.env.EXPO_PUBLIC_API_URL = configured;
  expect(apiAddress(false)).toBe(used);
});

test('in development, the API is on the computer that served the code', () => {
  Constants.expoConfig.hostUri = 'laptop.example:8081';
  expect(apiAddress(true)).toBe('http://laptop.example:3000');
  expect(apiAddress(false)).toBeNull();
});
