import { runExpo } from './runExpo.js';

await runExpo(['export', '--platform', 'web']);
