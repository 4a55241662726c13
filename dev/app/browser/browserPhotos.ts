import { noop } from 'es-toolkit';

import { createResizedJpeg, launchPicker, type PhotoAdapter } from '@/device/photos';

const KEY_PREFIX = 'rugiada.browserPhoto.';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Picks and resizes with the app's own code, and uses localStorage in place of the file system. */
export const browserPhotoAdapter: PhotoAdapter = {
  requestCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  openPermissionSettings: async () => window.alert('Allow the camera in the site settings.'),
  async pickPhoto(source) {
    const pickedUri = await launchPicker(source);
    if (pickedUri === null) return null;
    const jpeg = await fetchBlob(await createResizedJpeg(pickedUri));
    const key = `${KEY_PREFIX}${Date.now()}`;
    localStorage.setItem(key, await readAsDataUrl(jpeg));
    return key;
  },
  findPhotoUri: key => localStorage.getItem(key),
  appendPhoto: async (form, partName, uri) => form.append(partName, await fetchBlob(uri)),
  listFileNames: () => Object.keys(localStorage).filter(key => key.startsWith(KEY_PREFIX)),
  deletePhoto: key => localStorage.removeItem(key),
  clearPickerCache: noop,
};
