export function createFakeFileStore(server) {
  return {
    getPhotoUri: () => undefined,
    async uploadPhoto(_photoId, url, { headers, fields }) {
      const response = await server.fetch(url, { method: 'POST', headers, body: JSON.stringify(fields) });
      return { status: response.status, text: await response.text() };
    },
    writeExport: jest.fn(async (fileName) => `file:///exports/${fileName}`),
    deleteAllFiles: jest.fn(async () => {}),
  };
}

export function createFakePhotoPicker() {
  return {};
}
