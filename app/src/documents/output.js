import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { PAGE_MARGIN_POINTS as margin } from './html';

// In points. Android takes its margins from the page's own style, and iOS from here.
const A4 = {
  width: 595,
  height: 842,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  // Android would otherwise print in the system's font size.
  textZoom: 100,
};

// Another app may read a shared file long after the share sheet closes, so it stays until sign-out.
const folder = () => new Directory(Paths.cache, 'documents');

function fileNamed(name) {
  folder().create({ idempotent: true });
  return new File(folder(), name);
}

/** Removes the files that were made for sharing, which hold people's details. */
export function forgetFiles() {
  if (folder().exists) folder().delete();
}

/** Opens the system's print dialog for a `page()`. */
export const printPage = (html) =>
  Print.printAsync({ html, ...A4 }).catch((error) => {
    // iOS rejects when the dialog is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });

/** Offers a `page()` to other apps, as a PDF with this file name. */
export async function sharePage(html, name) {
  const { uri } = await Print.printToFileAsync({ html, ...A4 });
  const file = fileNamed(name);
  await new File(uri).move(file, { overwrite: true });
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** Hands a file to the user. `content` is text or a Uint8Array. */
export async function saveFile({ name, type, content }) {
  const file = fileNamed(name);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType: type });
}
