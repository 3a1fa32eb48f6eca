import { PAGE_RULE } from './html';

// In a browser expo-print prints the app, and so does a frame on Android. So the document joins the
// page, in a shadow root that keeps its styles apart, and takes the app's place on paper only.
const ON_PAPER = `
  ${PAGE_RULE}
  #paper { display: none }
  @media print {
    html, body { height: auto; overflow: visible }
    body > * { display: none !important }
    body > #paper { display: block !important }
  }`;

let printing;

/** Takes the last printed document out of the page. A download is the user's, and we keep no copy. */
export const forgetFiles = () => printing?.abort();

export async function printPage(html) {
  forgetFiles();
  const { documentElement, title } = new DOMParser().parseFromString(html, 'text/html');
  const paper = Object.assign(document.createElement('div'), { id: 'paper' });
  paper.attachShadow({ mode: 'open' }).append(documentElement);
  const style = Object.assign(document.createElement('style'), { textContent: ON_PAPER });
  const appTitle = document.title;
  document.body.append(paper, style);
  document.title = title; // It names the saved PDF.

  // Android lays the paper out after `afterprint`, so it stays until the user is back in the app.
  const { signal } = (printing = new AbortController());
  for (const type of ['pointerdown', 'keydown']) {
    window.addEventListener(type, forgetFiles, { capture: true, signal });
  }
  signal.onabort = () => {
    paper.remove();
    style.remove();
    document.title = appTitle;
  };
  window.print();
}

/** A browser makes a PDF only through its print dialog. */
export const sharePage = undefined;

export async function saveFile({ name, type, content }) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
