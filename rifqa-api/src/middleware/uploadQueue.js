import pLimit from 'p-limit';

// A photo that the phone app has resized stays under this size.
const MAX_UNQUEUED_BYTES = 2 * 1024 * 1024;
const LARGE_UPLOAD_CONCURRENCY = 3;

const runLargeUpload = pLimit(LARGE_UPLOAD_CONCURRENCY);

/**
 * Runs `handleUpload`, which reads and processes the body of `request`. Uploads are buffered in
 * memory, so a large one stays unread in its socket until it is its turn.
 */
export function queueUpload(request, handleUpload) {
  if (Number(request.headers['content-length']) <= MAX_UNQUEUED_BYTES) return handleUpload();
  return runLargeUpload(() => (request.destroyed ? undefined : handleUpload()));
}
