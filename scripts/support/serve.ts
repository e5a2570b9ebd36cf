import { serve } from '../../server/cli/serve';
import { OperatorError } from '../../server/operator-error';
import { readSettings, type Settings } from '../../server/settings';
import { announce } from './run';

export async function serveUntilStopped(environment: NodeJS.ProcessEnv): Promise<Settings> {
  announce('Starting the API and its database');
  try {
    const settings = readSettings(environment);
    await serve(settings);
    return settings;
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
