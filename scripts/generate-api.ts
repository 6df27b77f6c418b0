import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { API_DESCRIPTION_URL, generateApiDescription } from '../apps/server/dev/api-description';

const json = JSON.stringify(await generateApiDescription());
const options = { ...(await resolveConfig(API_DESCRIPTION_URL)), parser: 'json' };
await writeFile(API_DESCRIPTION_URL, await format(json, options));
