export function createFakeFileStore() {
  return {
    getPhotoUri: () => undefined,
    writeExport: async (fileName, text) => `${URL.createObjectURL(new Blob([text], { type: 'text/csv' }))}#${fileName}`,
    async deleteAllFiles() {},
  };
}
