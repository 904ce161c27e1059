import {
  removeExportFiles,
  startExportDraft,
} from '../../../src/platform/exportFiles';
import { fileSystem, TEMPORARY_FOLDER } from '../support/fileSystem';
import { htmlToPdf } from '../support/htmlToPdf';
import { share } from '../support/share';

test('a file is written in parts, shared, and kept until removal', async () => {
  const draft = startExportDraft();
  await draft.append('a.csv', 'Purée ');
  await draft.append('a.csv', '🍲');
  await draft.handOver();
  expect(share.sheets()).toEqual([{ 'a.csv': Buffer.from('Purée 🍲') }]);
  expect(fileSystem.paths()).toHaveLength(1);

  await removeExportFiles();
  expect(fileSystem.paths()).toEqual([]);
});

test("removal with no exports succeeds, and leaves others' files", async () => {
  fileSystem.put(`${TEMPORARY_FOLDER}other.pdf`, '');
  await removeExportFiles();
  expect(fileSystem.paths()).toEqual([`${TEMPORARY_FOLDER}other.pdf`]);
});

test('removal finds a PDF that never reached the export folder', async () => {
  htmlToPdf.failNext();
  await expect(startExportDraft().addPdf('a.pdf', 'A')).rejects.toThrow();
  expect(fileSystem.paths()).toHaveLength(1);
  await removeExportFiles();
  expect(fileSystem.paths()).toEqual([]);
});

test('a draft that removal overtook writes and shares nothing more', async () => {
  const draft = startExportDraft();
  await draft.append('a.csv', 'first');
  await removeExportFiles();
  await expect(draft.append('a.csv', 'more')).rejects.toThrow('stopped');
  await expect(draft.addPdf('a.pdf', 'A')).rejects.toThrow('stopped');
  await expect(draft.handOver()).rejects.toThrow('stopped');
  expect(fileSystem.paths()).toEqual([]);
});

test('two PDFs asked for at once are both made, and kept apart', async () => {
  const [first, second] = [startExportDraft(), startExportDraft()];
  await Promise.all([first.addPdf('a.pdf', '1'), second.addPdf('a.pdf', '2')]);
  await first.discard();
  await second.handOver();
  expect(share.sheets()).toEqual([{ 'a.pdf': Buffer.from('2') }]);
});
