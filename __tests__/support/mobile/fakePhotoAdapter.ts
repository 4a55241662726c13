/** `fileNames` is the photo directory. Picked photos are named photo-1.jpg, photo-2.jpg and so on. */
export function createFakePhotoAdapter() {
  const fileNames = new Set();
  let pickCount = 0;
  return {
    fileNames,
    requestCameraPermission: jest.fn(async () => true),
    openPermissionSettings: jest.fn(async () => undefined),
    pickPhoto: jest.fn(async () => {
      pickCount += 1;
      const fileName = `photo-${pickCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    }),
    findPhotoUri: fileName => (fileNames.has(fileName) ? `file:///photos/${fileName}` : null),
    appendPhoto: async (form, partName, uri) => form.append(partName, uri),
    listFileNames: () => [...fileNames],
    deletePhoto: fileName => void fileNames.delete(fileName),
    clearPickerCache: jest.fn(),
  };
}
