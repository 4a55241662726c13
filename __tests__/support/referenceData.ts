import path from 'node:path';

export function getReferenceDataPath(relativePath) {
  const dataDirectory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error('REFERENCE_DATA_DIRECTORY must be set to the directory of the reference data');
  }
  return path.resolve(dataDirectory, relativePath);
}
