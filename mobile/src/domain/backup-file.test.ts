import { formatBackupFile, parseBackupFile } from './backup-file';

const BACKUP = {
  iterations: 200_000,
  salt: Buffer.alloc(16).toString('base64'),
  iv: Buffer.alloc(12).toString('base64'),
  authTag: Buffer.alloc(16).toString('base64'),
  ciphertext: 'AAAAAA==',
};
const TEXT = formatBackupFile(BACKUP);

it('parses what formatBackupFile writes', () => {
  expect(parseBackupFile(TEXT)).toEqual({ status: 'parsed', backup: BACKUP });
});

it('parses a file of 99 MB', () => {
  const text = formatBackupFile({ ...BACKUP, ciphertext: 'A'.repeat(99_000_000) });

  expect(parseBackupFile(text).status).toBe('parsed');
});

it.each([
  ['text that is not JSON', 'foreign', 'Date,Weight'],
  ['other JSON', 'foreign', '{"format":"other","version":1}'],
  ['JSON null', 'foreign', 'null'],
  ['an empty file', 'truncated', ''],
  ['a file without its end', 'truncated', TEXT.slice(0, -5)],
  ['an IV of 9 bytes', 'truncated', formatBackupFile({ ...BACKUP, iv: 'AAAAAAAAAAAA' })],
  ['a ciphertext that is not base64', 'truncated', formatBackupFile({ ...BACKUP, ciphertext: 'AA?A' })],
  ['version 2', 'newerVersion', '{"format":"calorie-balance-backup","version":2}'],
  ['0 iterations', 'unsupportedIterations', formatBackupFile({ ...BACKUP, iterations: 0 })],
  ['2,000,001 iterations', 'unsupportedIterations', formatBackupFile({ ...BACKUP, iterations: 2_000_001 })],
])('refuses %s with reason %s', (_, reason, text) => {
  expect(parseBackupFile(text)).toEqual({ status: 'failed', reason });
});
