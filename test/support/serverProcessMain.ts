import { loadConfig } from '../../server/src/config';
import { runServer } from '../../server/src/runServer';
import { getModelSources } from './testServer';

const server = await runServer(loadConfig(process.env), getModelSources(process.argv.slice(2)));
process.on('message', () => process.send?.(process.memoryUsage.rss()));
process.on('disconnect', () => process.exit());
process.send?.(server.url);
