export type DrawingAdapters = {
  /** The typeface of text boxes, for Skia: a bundled asset's id, or the bytes of the file. */
  drawingFont: number | Uint8Array;
};
