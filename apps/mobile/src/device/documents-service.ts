interface PdfDocument {
  /** A complete HTML page. The caller escapes the text in it. */
  html: string;
  /** Includes the extension. */
  fileName: string;
}

interface CsvDownload {
  url: string;
  headers: Record<string, string>;
  /** Includes the extension. */
  fileName: string;
}

/** Sharing and printing also resolve if the user cancels the system's sheet. */
export interface DocumentsService {
  sharePdf: (document: PdfDocument) => Promise<void>;
  printPdf: (html: string) => Promise<void>;
  /** Streams the response to a file and shares it. Rejects unless the response status is 2xx. */
  shareCsv: (download: CsvDownload) => Promise<void>;
  deleteSharedFiles: () => void;
}
