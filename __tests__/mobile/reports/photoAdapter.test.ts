import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoAdapter } from '@/device/photos';

// The file system is the in-memory mock that expo-file-system ships.
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createFile(directory, fileName) {
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  return file;
}

function mockPickedImage({ width = 4000, height = 3000, directory = Paths.cache } = {}) {
  const pickedFile = createFile(directory, 'picked.jpg');
  const saveAsync = async () => createFile(Paths.cache, 'resized.jpg');
  const resize = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
  return { pickedFile, resize };
}

afterEach(() => photoAdapter.listFileNames().forEach(photoAdapter.deletePhoto));

describe('photoAdapter', () => {
  it.each([
    [4000, 3000, { width: 1280 }],
    [3000, 4000, { height: 1280 }],
    [800, 600, { width: 800 }],
  ])('resizes %i x %i px to %j', async (width, height, expectedSize) => {
    const { resize } = mockPickedImage({ width, height });

    await photoAdapter.pickPhoto('gallery');

    expect(resize).toHaveBeenCalledWith(expectedSize);
  });

  it('stores the resized photo in the document directory', async () => {
    mockPickedImage();

    const fileName = await photoAdapter.pickPhoto('gallery');

    expect(photoAdapter.findPhotoUri(fileName)).toBe(
      'file:///mock/document/report-photos/resized.jpg'
    );
  });

  it("deletes the picker's cached copy", async () => {
    const { pickedFile } = mockPickedImage();

    await photoAdapter.pickPhoto('gallery');

    expect(pickedFile.exists).toBe(false);
  });

  it('deletes an original that an interrupted pick left in the cache', () => {
    const directory = new Directory(Paths.cache, 'ImagePicker');
    directory.create();
    const originalFile = createFile(directory, 'original.jpg');

    photoAdapter.clearPickerCache();

    expect(originalFile.exists).toBe(false);
  });

  it('keeps a picked file that is outside the cache', async () => {
    const { pickedFile } = mockPickedImage({ directory: Paths.document });

    await photoAdapter.pickPhoto('gallery');

    expect(pickedFile.exists).toBe(true);
  });

  it('returns null when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoAdapter.pickPhoto('gallery')).toBeNull();
  });

  it('finds no URI for a deleted photo', async () => {
    mockPickedImage();
    const fileName = await photoAdapter.pickPhoto('gallery');

    photoAdapter.deletePhoto(fileName);

    expect(photoAdapter.findPhotoUri(fileName)).toBeNull();
  });
});
