// Printing, files and the share sheet. A "PDF" here holds the HTML that it was made from.
const files = () => (global.device.files ??= new Map());

class Directory {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get exists() {
    return files().has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    files().set(this.uri, '');
  }
  delete() {
    if (!this.exists) throw new Error('The directory does not exist');
    for (const uri of files().keys()) if (uri.startsWith(this.uri)) files().delete(uri);
  }
}

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  create({ overwrite } = {}) {
    if (files().has(this.uri) && !overwrite) throw new Error('The file already exists');
    files().set(this.uri, '');
  }
  write(content) {
    files().set(this.uri, Buffer.from(content).toString());
  }
  async move(destination, options) {
    destination.create(options);
    destination.write(files().get(this.uri));
    files().delete(this.uri);
  }
}

export const fileSystem = { Directory, File, Paths: { cache: 'file:///cache' } };

export const print = {
  // As iOS does when the dialog is closed without printing.
  async printAsync({ html, textZoom }) {
    expect(textZoom).toBe(100);
    (global.device.printed ??= []).push(html);
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
  async printToFileAsync({ html, textZoom }) {
    expect(textZoom).toBe(100);
    const uri = 'file:///cache/Print/made.pdf';
    files().set(uri, html);
    return { uri };
  },
};

export const sharing = {
  async shareAsync(uri) {
    (global.device.shared ??= []).push({ name: uri.split('/').pop(), content: files().get(uri) });
  },
};
