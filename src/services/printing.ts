let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog for `html`. The native version shares a PDF instead. */
export async function printHtml(html: string): Promise<void> {
  // The frame outlives the call, because some browsers read it only after `print` has returned.
  frame?.remove();
  const iframe = Object.assign(document.createElement('iframe'), { srcdoc: html });
  iframe.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame = document.body.appendChild(iframe);
  await new Promise((resolve) => iframe.addEventListener('load', resolve));
  iframe.contentWindow?.print();
}
