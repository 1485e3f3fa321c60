export default {
  /** Opens the document in a new tab. */
  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },

  /** The new tab shares the browser's HTTP cache. */
  readCachedImage: async (url) => url,
};
