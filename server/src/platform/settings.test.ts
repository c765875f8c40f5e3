import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('blank and padded settings read as clean ones', () => {
  expect(readSettings({ PORT: ' 8080 ', DATABASE_URL: '', LARGE_MODEL: 'OFF' })).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1:8080',
    DATABASE_URL: undefined,
    LARGE_MODEL: false,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ PUBLIC_URL: 'market.example.org' }, 'PUBLIC_URL must be an address like'],
  [{ DATABASE_URL: 'mysql://host/name' }, 'DATABASE_URL must be an address like'],
  [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR must be above zero'],
  [{ AI_MODEL: 'small' }, 'AI_BASE_URL and AI_MODEL must be set together'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM must be set'],
])('%j is refused by name', (environment, message) =>
  expect(() => readSettings(environment)).toThrow(message),
);
