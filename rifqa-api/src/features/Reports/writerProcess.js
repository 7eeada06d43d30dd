// Child process of exportWriter.js. It requests batches one by one, then sends the file.
import { once } from 'node:events';
import { EXPORT_SHEETS } from './exportSheets.js';
import { writeWorkbook } from './workbook.js';

async function* requestBatches() {
  for (;;) {
    process.send({ needsBatch: true });
    const [{ done, value }] = await once(process, 'message');
    if (done) return;
    yield value;
  }
}

const [kind, language] = process.argv.slice(2);
process.send({ content: await writeWorkbook(EXPORT_SHEETS[kind], language, requestBatches()) });
