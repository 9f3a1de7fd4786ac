/** The page cannot load files, so it embeds its fonts and images. */
export interface PdfPrinter {
  /** Returns the rules that every page needs on this device: its fonts and its margins. */
  loadPageCss(): Promise<string>;
  /** Returns a temporary JPEG as a data URL, and deletes the file. */
  takeImageDataUrl(uri: string): Promise<string>;
  /** Writes a temporary PDF and returns its URI. */
  printToFile(html: string): Promise<string>;
}

export type SharedFile = { uri: string; fileName: string; mime: string };

export interface Sharing {
  /** Opens the system's share sheet with a copy named `fileName`, and resolves when it closes. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes every shared copy and PDF. The receiving app may read one long after it was shared. */
  removeSharedFiles(): Promise<void>;
}

export type LibraryAdapters = { pdfPrinter: PdfPrinter; sharing: Sharing };
