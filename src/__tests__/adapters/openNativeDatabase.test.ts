import { openNativeDatabase } from '../../adapters/native/openNativeDatabase';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockPrepareAsync = jest.fn(async () => mockStatement);

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: mockPrepareAsync }),
}));

beforeEach(() => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [['a', 1]] });
  mockStatement.finalizeAsync.mockResolvedValue(undefined);
});

it('binds the parameters and returns rows as arrays', async () => {
  const connection = await openNativeDatabase();

  expect(await connection.execute('SELECT ?, ?', ['a', 1])).toEqual([['a', 1]]);
  expect(mockPrepareAsync).toHaveBeenCalledWith('SELECT ?, ?');
  expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith(['a', 1]);
});

it('prepares a repeated statement once', async () => {
  const connection = await openNativeDatabase();

  await connection.execute('SELECT ?', [1]);
  await connection.execute('SELECT ?', [2]);

  expect(mockPrepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement when more than 100 are cached', async () => {
  const connection = await openNativeDatabase();

  for (let index = 0; index <= 100; index++) await connection.execute(`SELECT ${index}`, []);

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('reports the original error when finalizing fails too', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  mockStatement.finalizeAsync.mockRejectedValue(new Error('finalizeAsync was rejected'));
  const connection = await openNativeDatabase();

  await expect(connection.execute('INSERT', [])).rejects.toThrow('UNIQUE constraint failed');
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
