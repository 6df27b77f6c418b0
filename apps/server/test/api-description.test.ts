import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { API_DESCRIPTION_URL, generateApiDescription } from '../dev/api-description';

it('docs/openapi.json matches the route schemas', async () => {
  const committedDescription = JSON.parse(await readFile(API_DESCRIPTION_URL, 'utf8'));
  expect(committedDescription, 'Run `npm run generate:api`').toEqual(await generateApiDescription());
});
