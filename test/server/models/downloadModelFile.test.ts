import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { downloadModelFile } from '../../../server/src/models/downloadModelFile';

/** The SHA-256 of "abc", from FIPS 180-2. */
const SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

async function setUpDownload(
  handleRequest: RequestListener = (_, response) => response.end('abc'),
) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const modelDirectory = await mkdtemp(join(tmpdir(), 'katori-models-'));
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await rm(modelDirectory, { recursive: true });
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/model.bin`;
  const logProgress = vi.fn();
  return {
    modelDirectory,
    logProgress,
    downloadFile: (idleTimeoutMs?: number) =>
      downloadModelFile(
        { path: 'model.bin', url, sha256: SHA256 },
        { modelDirectory, logProgress, idleTimeoutMs },
      ),
  };
}

it('downloads a file only once', async () => {
  const handleRequest = vi.fn<RequestListener>((_, response) => response.end('abc'));
  const { downloadFile } = await setUpDownload(handleRequest);
  await downloadFile();
  expect(await readFile(await downloadFile(), 'utf8')).toBe('abc');
  expect(handleRequest).toHaveBeenCalledOnce();
});

it('replaces a stored file that fails its checksum', async () => {
  const { downloadFile, modelDirectory } = await setUpDownload();
  await writeFile(join(modelDirectory, 'model.bin'), 'ab');
  expect(await readFile(await downloadFile(), 'utf8')).toBe('abc');
});

it('leaves one complete file after concurrent downloads', async () => {
  const { downloadFile, modelDirectory } = await setUpDownload();
  await Promise.all([downloadFile(), downloadFile(), downloadFile()]);
  expect(await readdir(modelDirectory)).toEqual(['model.bin']);
});

it('stores nothing when the checksum differs', async () => {
  const { downloadFile, modelDirectory } = await setUpDownload((_, response) =>
    response.end('abd'),
  );
  await expect(downloadFile()).rejects.toThrow(`expected ${SHA256}`);
  expect(await readdir(modelDirectory)).toEqual([]);
});

it('names the HTTP status of a refused download', async () => {
  const { downloadFile } = await setUpDownload((_, response) => response.writeHead(404).end());
  await expect(downloadFile()).rejects.toThrow('HTTP status 404');
});

it('times out when the download stalls', async () => {
  const { downloadFile } = await setUpDownload((_, response) => response.write('a'));
  await expect(downloadFile(100)).rejects.toThrow('no data received for 100 ms');
});

it('reports the progress of a large download', async () => {
  const { downloadFile, logProgress } = await setUpDownload((_, response) =>
    response.end(Buffer.alloc(12_000_000)),
  );
  await expect(downloadFile()).rejects.toThrow('SHA-256');
  expect(logProgress).toHaveBeenCalledWith(expect.stringContaining('10 MB of 12 MB'));
});
