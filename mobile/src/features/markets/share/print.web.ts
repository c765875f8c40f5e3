const FRAME_ID = 'printed-page';

/** In a browser, expo-print ignores its HTML and prints the app itself. */
export async function printPage(html: string) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
