// In a browser expo-print ignores the HTML and prints the app, so the page goes into a frame.
export async function printPage(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  // Some browsers print a blank page from a frame that has `display: none`.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
  frame.contentWindow.print();
}

/** A browser makes a PDF only through its print dialog. */
export const sharePage = undefined;

export async function saveFile({ name, type, content }) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A download belongs to the user, and the app keeps no copy. */
export function forgetFiles() {}
