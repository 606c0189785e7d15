import { describe, expect, it } from 'vitest';

import { createTestClient, setUpTestDatabase } from '../testing';

const { database, startOutage } = setUpTestDatabase();
const client = createTestClient({ database });

describe('GET /health', () => {
  it('answers 200 while the database responds', async () => {
    const response = await client.get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ status: 'ok' });
  });

  it('answers 503 during a database outage', async () => {
    await startOutage();

    const response = await client.get('/health');

    expect(response.status).toBe(503);
    expect(response.body.error.code).toBe('service_unavailable');
  });

  it('answers 200 again after the outage', async () => {
    const { endOutage } = await startOutage();
    await client.get('/health').expect(503);
    await endOutage();

    const response = await client.get('/health');

    expect(response.status).toBe(200);
  });
});
