import { join } from 'node:path';
import { writeFileAtomically } from '../writeFileAtomically';
import { hasVerifiedFile, verifySha256 } from './checksums';
import type { ModelFile } from './modelFiles';

const DEFAULT_IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_BYTES = 5_000_000;

export interface DownloadOptions {
  modelDirectory: string;
  logProgress: (message: string) => void;
  /** The download fails when no byte arrives for this long. */
  idleTimeoutMs?: number;
}

function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / 1_000_000)} MB`;
}

async function fetchContent(
  url: string,
  { logProgress, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS }: DownloadOptions,
): Promise<Buffer> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data received for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) {
      throw new Error(`HTTP status ${response.status}`);
    }
    const contentLength = Number(response.headers.get('content-length'));
    const totalText = contentLength > 0 ? ` of ${formatMegabytes(contentLength)}` : '';
    const chunks: Uint8Array[] = [];
    let receivedByteCount = 0;
    let reportedByteCount = 0;
    for await (const chunk of response.body) {
      idleTimer.refresh();
      chunks.push(chunk);
      receivedByteCount += chunk.length;
      if (receivedByteCount - reportedByteCount >= PROGRESS_INTERVAL_BYTES) {
        reportedByteCount = receivedByteCount;
        logProgress(`Downloaded ${formatMegabytes(receivedByteCount)}${totalText} from ${url}`);
      }
    }
    return Buffer.concat(chunks);
  } catch (error) {
    // fetch reports every network failure as "fetch failed" and puts the reason in `cause`.
    const reason = error instanceof Error && error.cause ? error.cause : error;
    throw new Error(`Cannot download ${url} (${String(reason)})`, { cause: error });
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Returns the path of `file`, downloading it first if it is missing or fails its checksum. */
export async function downloadModelFile(
  file: ModelFile,
  options: DownloadOptions,
): Promise<string> {
  const path = join(options.modelDirectory, file.path);
  if (!(await hasVerifiedFile(path, file.sha256))) {
    options.logProgress(`Downloading ${file.url}`);
    const content = await fetchContent(file.url, options);
    verifySha256(content, file.sha256, file.url);
    await writeFileAtomically(path, content);
  }
  return path;
}
