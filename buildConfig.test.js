const { checkReleaseSettings, createBuildConfig } = require('./buildConfig');

const SETTINGS = {
  RELEASE_API_URL: 'https://api.example.com',
  OPERATOR_NAME: 'Example GmbH',
  OPERATOR_ADDRESS: 'Example Street 1',
  SUPPORT_EMAIL: 'support@example.com',
};

test('accepts complete release settings', () => {
  expect(() => checkReleaseSettings(SETTINGS)).not.toThrow();
});

test('names every missing or blank release setting', () => {
  const settings = { ...SETTINGS, OPERATOR_NAME: ' ', SUPPORT_EMAIL: undefined };

  expect(() => checkReleaseSettings(settings)).toThrow('requires OPERATOR_NAME, SUPPORT_EMAIL.');
});

test.each(['http://api.example.com', 'api.example.com'])('rejects the API address %s', apiUrl => {
  expect(() => checkReleaseSettings({ ...SETTINGS, RELEASE_API_URL: apiUrl })).toThrow(
    'RELEASE_API_URL must be an https URL',
  );
});

test('normalizes the API address', () => {
  const { apiUrl } = createBuildConfig({ RELEASE_API_URL: ' HTTPS://API.example.com/v1/ ' }, 'ios');

  expect(apiUrl).toBe('https://api.example.com/v1');
});
