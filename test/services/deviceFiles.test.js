import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { MAX_FILE_BYTES } from '../../src/domain/inputLimits';
import { createDeviceFiles } from '../../src/services/deviceFiles';
import { File, listFileUris, resetFileSystem, writeFile } from './fakeFileSystem';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MINUTE_MS = 60_000;
const CSV_FILE = { name: 'stock.csv', mimeType: 'text/csv', text: '\uFEFFÉcru' };
const REPORT = { name: 'report.pdf', html: '<p>Stock</p>' };
const files = createDeviceFiles();

function mockPickedFile(content) {
  getDocumentAsync.mockImplementation(async () => ({
    canceled: false,
    assets: [{ name: 'fox.oxs', uri: writeFile('file:///cache/DocumentPicker/1.oxs', content) }],
  }));
}

const getSharedUri = () => shareAsync.mock.lastCall[0];

beforeEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
  jest.useFakeTimers();
  resetFileSystem();
});

describe('pickFile', () => {
  test('returns the name and bytes, and deletes the copy', async () => {
    mockPickedFile([1, 2, 3]);
    expect(await files.pickFile()).toEqual({ name: 'fox.oxs', bytes: Uint8Array.of(1, 2, 3) });
    expect(listFileUris()).toEqual([]);
  });

  test('offers files of every type', async () => {
    mockPickedFile('');
    await files.pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('resolves null when canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  test('refuses a file over 64 MB without reading it, and deletes the copy', async () => {
    const readSpy = jest.spyOn(File.prototype, 'arrayBuffer');
    mockPickedFile(Buffer.alloc(MAX_FILE_BYTES + 1));
    await expect(files.pickFile()).rejects.toThrow('over 64 MB');
    expect(readSpy).not.toHaveBeenCalled();
    expect(listFileUris()).toEqual([]);
  });

  test('deletes the copy when reading fails', async () => {
    jest.spyOn(File.prototype, 'arrayBuffer').mockRejectedValue(new Error('Read failed.'));
    mockPickedFile('content');
    await expect(files.pickFile()).rejects.toThrow('Read failed.');
    expect(listFileUris()).toEqual([]);
  });
});

describe('exportTextFile', () => {
  test('shares the text under its name and type', async () => {
    await files.exportTextFile(CSV_FILE);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/stock\.csv$/), {
      mimeType: 'text/csv',
    });
    expect(await new File(getSharedUri()).text()).toBe(CSV_FILE.text);
  });

  test('does not overwrite a recent export of the same name', async () => {
    await files.exportTextFile(CSV_FILE);
    const firstUri = getSharedUri();
    jest.advanceTimersByTime(MINUTE_MS);
    await files.exportTextFile({ ...CSV_FILE, text: 'changed' });
    expect(await new File(firstUri).text()).toBe(CSV_FILE.text);
  });

  test('deletes expired exports', async () => {
    await files.exportTextFile(CSV_FILE);
    jest.advanceTimersByTime(60 * MINUTE_MS);
    await files.exportTextFile(CSV_FILE);
    expect(listFileUris()).toEqual([getSharedUri()]);
  });

  test('deletes the export when sharing fails', async () => {
    shareAsync.mockRejectedValue(new Error('Sharing failed.'));
    await expect(files.exportTextFile(CSV_FILE)).rejects.toThrow('Sharing failed.');
    expect(listFileUris()).toEqual([]);
  });
});

describe('exportPdf', () => {
  test('shares the only copy of the PDF under its name', async () => {
    printToFileAsync.mockImplementation(async ({ html }) => ({
      uri: writeFile('file:///cache/Print/1.pdf', `PDF of ${html}`),
      numberOfPages: 1,
    }));
    await files.exportPdf(REPORT);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
      mimeType: 'application/pdf',
    });
    expect(await new File(getSharedUri()).text()).toBe('PDF of <p>Stock</p>');
    expect(listFileUris()).toEqual([getSharedUri()]);
  });

  test('deletes a partial PDF when printing fails', async () => {
    printToFileAsync.mockImplementation(async () => {
      writeFile('file:///cache/Print/1.pdf');
      throw new Error('Printing failed.');
    });
    await expect(files.exportPdf(REPORT)).rejects.toThrow('Printing failed.');
    expect(listFileUris()).toEqual([]);
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes leftover imports and prints, and nothing else', async () => {
    writeFile('file:///cache/DocumentPicker/1.json');
    writeFile('file:///cache/Print/1.pdf');
    const fontUri = writeFile('file:///cache/font.ttf');
    await files.deleteTemporaryFiles();
    expect(listFileUris()).toEqual([fontUri]);
  });

  test.each([
    [59, 1],
    [60, 0],
    [-60, 0],
  ])('at an export age of %i minutes, leaves %i files', async (ageMinutes, fileCount) => {
    await files.exportTextFile(CSV_FILE);
    jest.setSystemTime(Date.now() + ageMinutes * MINUTE_MS);
    await files.deleteTemporaryFiles();
    expect(listFileUris()).toHaveLength(fileCount);
  });
});
