import { File } from 'expo-file-system';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { createEncryptedDatabaseFile } from './encrypted-database-file';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x0a) }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  SQLiteDatabase: jest.fn(),
  openDatabaseSync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

const STORED_KEY = 'f'.repeat(64);

function setUpPhone({ storedKey = STORED_KEY as string | null, hasFile = true } = {}) {
  const connection = {
    execSync: jest.fn(),
    closeSync: jest.fn(),
    getFirstSync: jest.fn().mockReturnValue({ cipher_status: '1' }),
  };
  jest.mocked(File).mockReturnValue({ exists: hasFile });
  jest.mocked(getItemAsync).mockResolvedValue(storedKey);
  jest.mocked(openDatabaseSync).mockReturnValue(connection);
  return connection;
}

afterEach(() => jest.resetAllMocks());

it('sets the stored key as the first statement', async () => {
  const connection = setUpPhone();

  await createEncryptedDatabaseFile().openDatabase();

  expect(connection.execSync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${STORED_KEY}'"`);
});

it('creates one 256-bit key when a new install is opened twice at once', async () => {
  setUpPhone({ storedKey: null, hasFile: false });
  const databaseFile = createEncryptedDatabaseFile();

  await Promise.all([databaseFile.openDatabase(), databaseFile.openDatabase()]);

  expect(jest.mocked(setItemAsync).mock.calls).toEqual([
    ['database-key', '0a'.repeat(32), expect.anything()],
  ]);
});

it.each([null, 'malformed'])(
  'creates no key over an existing file when the stored key is %s',
  async (storedKey) => {
    setUpPhone({ storedKey });

    expect(await createEncryptedDatabaseFile().openDatabase()).toEqual({
      status: 'failed',
      reason: 'keyMissing',
    });
    expect(setItemAsync).not.toHaveBeenCalled();
  },
);

it.each([null, { cipher_status: '0' }])(
  'refuses to run when PRAGMA cipher_status returns %j',
  async (statusRow) => {
    setUpPhone().getFirstSync.mockReturnValue(statusRow);

    expect(await createEncryptedDatabaseFile().openDatabase()).toEqual({
      status: 'failed',
      reason: 'encryptionUnavailable',
    });
  },
);

it('keeps a file that the key does not decrypt', async () => {
  setUpPhone()
    .getFirstSync.mockReturnValueOnce({ cipher_status: '1' })
    .mockImplementationOnce(() => {
      throw new Error('Error code 26: file is not a database');
    });

  expect(await createEncryptedDatabaseFile().openDatabase()).toEqual({
    status: 'failed',
    reason: 'openFailed',
  });
  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});

it('opens on a retry after the keychain was locked', async () => {
  setUpPhone();
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  const databaseFile = createEncryptedDatabaseFile();

  expect(await databaseFile.openDatabase()).toEqual({ status: 'failed', reason: 'keyUnavailable' });
  expect((await databaseFile.openDatabase()).status).toBe('opened');
});
