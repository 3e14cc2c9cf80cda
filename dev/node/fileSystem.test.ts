import { strToU8, zipSync } from 'fflate';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createNodeFileSystem } from './fileSystem';

const ARCHIVE = zipSync({
  'a.json': strToU8('東'),
  'cuts/b.png': strToU8('b'),
});

function createFileSystem(files = {}) {
  const directory = createTemporaryDirectory();
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(directory, name), content);
  }
  return createNodeFileSystem(directory);
}

function createUnzipOptions() {
  return { signal: new AbortController().signal, onProgress: jest.fn() };
}

it('has no size for a directory or a missing file', async () => {
  const fileSystem = createFileSystem();
  await fileSystem.createDirectory('editions/E101');

  expect(await fileSystem.getFileSize('editions')).toBeNull();
  expect(await fileSystem.getFileSize('missing')).toBeNull();
});

it('lists a missing directory as empty', async () => {
  expect(await createFileSystem().listDirectory('missing')).toEqual([]);
});

it('removes a missing path without an error', async () => {
  await expect(createFileSystem().remove('missing')).resolves.toBeUndefined();
});

it('refuses to move a file onto another', async () => {
  const fileSystem = createFileSystem({ source: 'new', destination: 'old' });

  await expect(fileSystem.moveFile('source', 'destination')).rejects.toThrow(
    'EEXIST',
  );
});

it('creates the destination of the first append', async () => {
  const fileSystem = createFileSystem({ chunk: 'ab' });

  await fileSystem.appendFile('chunk', 'archive');
  await fileSystem.appendFile('chunk', 'archive');

  expect(await fileSystem.readText('archive')).toBe('abab');
});

it('computes SHA-256 in lowercase hexadecimal', async () => {
  expect(await createFileSystem({ file: 'abc' }).computeSha256('file')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('unpacks an archive and reports progress once per entry', async () => {
  const fileSystem = createFileSystem({ archive: ARCHIVE });
  const options = createUnzipOptions();

  await fileSystem.unzip('archive', 'output', options);

  expect(await fileSystem.readText('output/a.json')).toBe('東');
  expect(options.onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('stops unpacking at the next entry after an abort', async () => {
  const fileSystem = createFileSystem({ archive: ARCHIVE });
  const controller = new AbortController();

  const result = fileSystem.unzip('archive', 'output', {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(await fileSystem.listDirectory('output')).toEqual(['a.json']);
});

it('refuses an entry outside the destination directory', async () => {
  const fileSystem = createFileSystem({
    archive: zipSync({ '../user.db': strToU8('x') }),
  });

  await expect(
    fileSystem.unzip('archive', 'output', createUnzipOptions()),
  ).rejects.toThrow('invalid relative path');
});
