/** A4, in points. */
export const PAGE_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 42;

// A CSS pixel prints at a different size in each web engine, so these leave a safety margin.
export const PRINTABLE_WIDTH_PX = 620;
export const MAX_FIGURE_HEIGHT_PX = 640;

export const MAX_EXPORT_BLOCK_COUNT = 1000;
export const MAX_EXPORT_IMAGE_COUNT = 80;

// Android's WebView receives the page as a base64 data URL, and drops one of more than 20 MiB.
export const MAX_EXPORT_HTML_BYTES = 14_000_000;

export const MAX_EXPORT_IMAGE_SIDE_PX = 1800;

/** The images of one PDF share these pixels, which bounds its size and the memory to print it. */
export const EXPORT_PIXEL_BUDGET = 36_000_000;
