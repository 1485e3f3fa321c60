import { Directory, File, Paths, UploadType } from 'expo-file-system';

// Paths are built at each use, because iOS moves the app's directories on update.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getExportDirectory = () => new Directory(Paths.cache, 'exports');
const getPhotoFile = (photoId) => new File(getPhotoDirectory(), `${photoId}.jpg`);

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export default {
  /** Returns undefined when the device does not hold the photo. */
  getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : undefined;
  },

  /** Posts the photo as the multipart field `photo`, and resolves to `{ status, text }`. */
  async uploadPhoto(photoId, url, { headers, fields, onProgress }) {
    const { status, body } = await getPhotoFile(photoId).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'photo',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return { status, text: body };
  },

  /** Writes `text` as UTF-8 in place of the previous export, and resolves to the file's URI. */
  async writeExport(fileName, text) {
    const directory = getExportDirectory();
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    file.write(text);
    return file.uri;
  },

  async deleteAllFiles() {
    [getPhotoDirectory(), getExportDirectory()].forEach(deleteIfExists);
  },
};
