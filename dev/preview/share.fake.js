const copyText = (text) => navigator.clipboard.writeText(text);

export default {
  copyText,
  shareLink: copyText,

  /** Downloads the file. The fake file store puts its name after "#". */
  async shareCsvFile(uri) {
    const [href, download] = uri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
  },
};
