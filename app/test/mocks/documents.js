// Printing, files and the share sheet. A "PDF" here holds the HTML that it was made from.
const files = new Map();

class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  create({ overwrite } = {}) {
    if (files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    files.set(this.uri, '');
  }
  write(content) {
    files.set(this.uri, Buffer.from(content).toString());
  }
  async move(destination, options) {
    destination.create(options);
    destination.write(files.get(this.uri));
    files.delete(this.uri);
  }
}

export const fileSystem = { File, Paths: { cache: 'file:///cache' } };

export const print = {
  // As iOS does when the dialog is closed without printing.
  async printAsync({ html }) {
    (global.device.printed ??= []).push(html);
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
  async printToFileAsync({ html }) {
    const uri = 'file:///cache/Print/made.pdf';
    files.set(uri, html);
    return { uri };
  },
};

export const sharing = {
  async shareAsync(uri) {
    (global.device.shared ??= []).push({ name: uri.split('/').pop(), content: files.get(uri) });
  },
};
