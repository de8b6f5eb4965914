import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentsService } from '../documents-service.ts';

const directory = new Directory(Paths.cache, 'documents');

function deleteSharedFiles(): void {
  if (directory.exists) {
    directory.delete();
  }
}

/** Also deletes the previously shared file, so that financial documents do not accumulate in the cache. */
function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  directory.create();
  return new File(directory, fileName);
}

export const documents: DocumentsService = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  printPdf: (html) =>
    printAsync({ html }).catch((error: Error & { code?: string }) => {
      // iOS reports a canceled print dialog as a rejection.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }),
  async shareCsv({ url, headers, fileName }) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), { headers });
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteSharedFiles,
};
