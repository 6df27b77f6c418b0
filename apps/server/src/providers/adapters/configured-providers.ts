import { parseConfig } from '../../config';
import type { FitnessProviders } from '../fitness-provider';
import { createIntervalsProvider, intervalsConfigSchema } from './intervals';
import { createOuraProvider, ouraConfigSchema } from './oura';
import { createStravaProvider, stravaConfigSchema } from './strava';

/** A client id enables its provider, whose other variables are then required. */
export function createConfiguredProviders(environment: NodeJS.ProcessEnv): FitnessProviders {
  const providers: FitnessProviders = {};
  if (environment.OURA_CLIENT_ID)
    providers.oura = createOuraProvider(parseConfig(ouraConfigSchema, environment));
  if (environment.STRAVA_CLIENT_ID)
    providers.strava = createStravaProvider(parseConfig(stravaConfigSchema, environment));
  if (environment.INTERVALS_CLIENT_ID)
    providers.intervals = createIntervalsProvider(parseConfig(intervalsConfigSchema, environment));
  return providers;
}
