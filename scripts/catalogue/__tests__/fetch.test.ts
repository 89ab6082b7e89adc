import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { downloadFiles } from '../download';
import { folderOf } from './importFixtures';

let failing = false;
let asked: string[] = [];
const server = createServer(({ url = '' }, response) => {
  asked.push(url);
  if (failing && url.endsWith('gone')) response.writeHead(404).end();
  else if (failing && url.endsWith('cut')) {
    response.writeHead(200, { 'content-length': 100 }).write('half', () => response.destroy());
  } else response.end(`body of ${url}`);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function download(folder: string, commit: string) {
  asked = [];
  const files = ['whole', 'cut', 'gone'].map((name) => ({
    address: `${commit}/${name}`,
    name: `source/${name}`,
  }));
  const { port } = server.address() as AddressInfo;
  return downloadFiles(`http://127.0.0.1:${port}`, files, folder, () => {});
}

it('keeps only whole files, names the others, and gets just those the next time', async () => {
  const folder = folderOf();
  failing = true;
  await expect(download(folder, 'v1')).rejects.toThrow(/source\/cut: .+\n.*source\/gone: .*404/);
  expect(readdirSync(join(folder, 'source'))).toEqual(['whole']);

  failing = false;
  await download(folder, 'v1');
  expect(asked.sort()).toEqual(['/v1/cut', '/v1/gone']);
});

it('replaces a file whose pin has moved', async () => {
  const folder = folderOf();
  await download(folder, 'v1');
  await download(folder, 'v2');
  expect(readFileSync(join(folder, 'source/whole'), 'utf8')).toBe('body of /v2/whole');
});
