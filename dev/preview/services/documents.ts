import type { DocumentsService } from '@wallet/mobile/src/device/documents-service.ts';

function downloadBlob(blob: Blob, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
  return Promise.resolve();
}

/** A download stands in for the share sheet and the print dialog, and an HTML file for the PDF. */
export const documents: DocumentsService = {
  sharePdf: ({ html, fileName }) => downloadBlob(new Blob([html], { type: 'text/html' }), `${fileName}.html`),
  printPdf: (html) => documents.sharePdf({ html, fileName: 'print.pdf' }),
  async shareCsv({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status=${response.status}`);
    }
    await downloadBlob(await response.blob(), fileName);
  },
  deleteSharedFiles: () => undefined,
};
