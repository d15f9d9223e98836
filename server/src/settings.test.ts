import { expect, it } from 'vitest';
import { generateEnvironment } from '../test/environment';
import { parseSettings } from './settings';

const ENVIRONMENT = await generateEnvironment('postgres://127.0.0.1/unused');

it('unescapes the line breaks of a private key that was copied from JSON', () => {
  const privateKey = ENVIRONMENT.GOOGLE_PLAY_PRIVATE_KEY;

  const result = parseSettings({
    ...ENVIRONMENT,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey.replaceAll('\n', '\\n'),
  });

  expect(result).toHaveProperty('settings.GOOGLE_PLAY_PRIVATE_KEY', privateKey);
});

it('accepts addresses and CIDR ranges as trusted proxies', () => {
  expect(parseSettings({ ...ENVIRONMENT, TRUSTED_PROXIES: '192.0.2.0/24, ::1' }).status).toBe('valid');
});

it.each([
  ['APP_STORE_ROOT_CERTIFICATE', 'must be a base64-encoded certificate'],
  ['GOOGLE_PLAY_PRIVATE_KEY', 'must be a PEM-encoded private key'],
  ['TRUSTED_PROXIES', 'must be comma-separated IP addresses or CIDR ranges'],
])('names an invalid %s without quoting its value', (settingName, expectedRule) => {
  expect(parseSettings({ ...ENVIRONMENT, [settingName]: 'secret' })).toEqual({
    status: 'invalid',
    message: `"${settingName}" ${expectedRule}`,
  });
});
