import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { sampleColor } from '../../src/domain/photo/sampleColor';
import { createDevicePhotos } from '../../src/services/devicePhotos';
import { generatePng } from '../support/generateImage';
import { listFileUris, resetFileSystem, writeFile } from './fakeFileSystem';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const PICKER_COPY_URI = 'file:///cache/ImagePicker/1.heic';
const MANIPULATOR_COPY_URI = 'file:///cache/ImageManipulator/1.png';
const photos = createDevicePhotos();

const encodeFlatPng = (size) => generatePng({ ...size, getPixel: () => [0xaa, 0x33, 0x55, 255] });

/** The picker's types allow a width and height of 0, so the service must not rely on them. */
function mockPickedAsset(uri) {
  launchImageLibraryAsync.mockImplementation(async () => ({
    canceled: false,
    assets: [{ uri: writeFile(uri), width: 0, height: 0 }],
  }));
}

/** Mocks a photo of `uprightSize`. Returns the set of native objects not yet released. */
function mockManipulator(uprightSize, encodeImage = encodeFlatPng) {
  const retainedObjects = new Set();
  function retainObject(members) {
    retainedObjects.add(members);
    return { ...members, release: () => retainedObjects.delete(members) };
  }

  let size = uprightSize;
  const saveAsync = async () => ({
    uri: writeFile(MANIPULATOR_COPY_URI),
    base64: encodeImage(size).toString('base64'),
  });
  ImageManipulator.manipulate.mockImplementation(() =>
    retainObject({
      resize(targetSize) {
        size = targetSize;
      },
      renderAsync: async () => retainObject({ ...size, saveAsync }),
    }),
  );
  return retainedObjects;
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'granted' });
  mockPickedAsset(PICKER_COPY_URI);
  mockManipulator({ width: 8, height: 6 });
});

test('a picked photo can be shown and sampled', async () => {
  const { photo } = await photos.pickPhoto();
  const expectedBase64 = encodeFlatPng({ width: 8, height: 6 }).toString('base64');
  expect(photo.dataUri).toBe(`data:image/png;base64,${expectedBase64}`);
  expect(sampleColor(photo.pixels, 4, 3).hex).toBe('#AA3355');
});

test.each([
  [4032, 3024, 512, 384],
  [3024, 4032, 384, 512],
  [12000, 4, 512, 1],
  [300, 200, 300, 200],
  [1, 1, 1, 1],
])('a %i × %i photo becomes %i × %i', async (width, height, expectedWidth, expectedHeight) => {
  mockManipulator({ width, height });
  const { photo } = await photos.pickPhoto();
  expect([photo.pixels.width, photo.pixels.height]).toEqual([expectedWidth, expectedHeight]);
});

test('denied permission is reported without opening the picker', async () => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await photos.pickPhoto()).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('undetermined permission opens the picker', async () => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect((await photos.pickPhoto()).status).toBe('picked');
});

test('a canceled pick is reported', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickPhoto()).toEqual({ status: 'canceled' });
});

describe('cleanup', () => {
  function throwEncodingError() {
    throw new Error('Encoding failed.');
  }

  test.each([
    ['success', encodeFlatPng, 'picked'],
    ['a failed save', throwEncodingError, 'unreadable'],
    ['a truncated PNG', (size) => encodeFlatPng(size).subarray(0, 45), 'unreadable'],
  ])('leaves no file or native object after %s', async (_description, encodeImage, status) => {
    const retainedObjects = mockManipulator({ width: 8, height: 6 }, encodeImage);
    expect((await photos.pickPhoto()).status).toBe(status);
    expect(listFileUris()).toEqual([]);
    expect(retainedObjects.size).toBe(0);
  });

  test('leaves no file when the image cannot be loaded', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('Loading failed.')),
      release: jest.fn(),
    });
    expect(await photos.pickPhoto()).toEqual({ status: 'unreadable' });
    expect(listFileUris()).toEqual([]);
  });

  test('leaves no file when the picker fails after copying', async () => {
    launchImageLibraryAsync.mockImplementation(async () => {
      writeFile(PICKER_COPY_URI);
      throw new Error('Picking failed.');
    });
    expect(await photos.pickPhoto()).toEqual({ status: 'unreadable' });
    expect(listFileUris()).toEqual([]);
  });

  test('deletes a copy in the root of the cache directory', async () => {
    mockPickedAsset('file:///cache/1.heic');
    await photos.pickPhoto();
    expect(listFileUris()).toEqual([]);
  });

  test('never deletes a photo outside the cache directory', async () => {
    mockPickedAsset('file:///library/original.heic');
    await photos.pickPhoto();
    expect(listFileUris()).toEqual(['file:///library/original.heic']);
  });

  test('deleteTemporaryFiles deletes what an interrupted pick left', async () => {
    writeFile(PICKER_COPY_URI);
    writeFile(MANIPULATOR_COPY_URI);
    await photos.deleteTemporaryFiles();
    expect(listFileUris()).toEqual([]);
  });
});
