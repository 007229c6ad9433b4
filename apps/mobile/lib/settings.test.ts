function launchRelease(address) {
  jest.replaceProperty(global, '__DEV__', false);
  process.env.EXPO_PUBLIC_API_URL = address;
  let settings;
  jest.isolateModules(() => (settings = jest.requireActual('./settings')));
  return settings;
}

afterEach(() => jest.restoreAllMocks());

test('a release build calls its https address', () => {
  expect(launchRelease('https://wallet.example/').API_ROOT).toBe('https://wallet.example/api/v1');
});

test.each(['http://wallet.example', ''])('a release build refuses the address %j', (address) => {
  expect(() => launchRelease(address)).toThrow('https');
});
