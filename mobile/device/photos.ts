import { MAX_PHOTO_EDGE_PX } from '@rugiada/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

declare global {
  interface FormData {
    /** React Native's file part, which the DOM types lack. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export type PhotoSource = 'camera' | 'gallery';

/** Photos are identified by file name, because iOS moves the document directory on each update. */
export interface PhotoAdapter {
  requestCameraPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Stores a resized JPEG without metadata. Resolves with its file name, or null if cancelled. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /** Returns null if the file is missing. */
  findPhotoUri(fileName: string): string | null;
  appendPhoto(form: FormData, partName: string, uri: string): Promise<void>;
  listFileNames(): string[];
  deletePhoto(fileName: string): void;
  /** Deletes the originals, with their metadata, that remain if the app is killed during a pick. */
  clearPickerCache(): void;
}

const JPEG_QUALITY = 0.7;

/** Where expo-image-picker writes inside the cache directory. It never deletes those files. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';

/** Resolves with the URI of the chosen image, or null if cancelled. */
export async function launchPicker(source: PhotoSource): Promise<string | null> {
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

/** Resolves with the URI of a temporary JPEG. Only pixels are encoded, so it has no metadata. */
export async function createResizedJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured instead.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(original[longEdge], MAX_PHOTO_EDGE_PX) });
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach(sharedObject => sharedObject.release());
  return jpeg.uri;
}

/** Not in the cache directory, which the system can empty while a report is queued. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'report-photos');
}

async function moveToPhotoDirectory(uri: string): Promise<string> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory);
  return file.name;
}

export const photoAdapter: PhotoAdapter = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  openPermissionSettings: () => Linking.openSettings(),
  async pickPhoto(source) {
    const pickedUri = await launchPicker(source);
    if (pickedUri === null) return null;
    try {
      return await moveToPhotoDirectory(await createResizedJpeg(pickedUri));
    } finally {
      // The picker's cached copy can hold the exact position. Any other URI is the user's own file.
      if (pickedUri.startsWith(Paths.cache.uri)) new File(pickedUri).delete();
    }
  },
  findPhotoUri(fileName) {
    const file = new File(getPhotoDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  async appendPhoto(form, partName, uri) {
    // XMLHttpRequest, axios's default adapter, reads a `uri` part from disk. Expo's fetch rejects it.
    form.append(partName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
  },
  listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(file => file.name) : [];
  },
  deletePhoto: fileName => new File(getPhotoDirectory(), fileName).delete(),
  clearPickerCache() {
    const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
