import { describe, expect, it } from 'vitest';
import { users } from '../src/auth/tables';
import { createTestServer } from './test-server';

const { database } = (await createTestServer()).services;
const pool = database.$client;

describe('a transaction', () => {
  it('is rolled back when its callback rejects', async () => {
    const result = database.transaction(async (transaction) => {
      await transaction.insert(users).values({ createdAt: 0 });
      throw new Error('Refused');
    });
    await expect(result).rejects.toThrow('Refused');
    expect(await database.$count(users)).toBe(0);
  });

  it('releases a connection that is lost before BEGIN', async () => {
    pool.once('acquire', (client) => void client.end());
    await expect(database.transaction(() => Promise.resolve())).rejects.toThrow();
    expect(pool.totalCount).toBe(pool.idleCount);
  });
});
