// Preloaded into a server process by serverProcess.js.
import { writeSync } from 'node:fs';

process.on('exit', () => {
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  writeSync(process.stdout.fd, `${JSON.stringify({ peakMemoryMb })}\n`);
});
