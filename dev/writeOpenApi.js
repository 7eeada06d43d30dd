import { writeFile } from 'node:fs/promises';
import { startTemporaryServer } from './localServer.js';
import { OPEN_API_FILE_URL, renderOpenApi } from './openApi.js';

const server = await startTemporaryServer();
await server.stop();
await writeFile(OPEN_API_FILE_URL, renderOpenApi(server.routes));
