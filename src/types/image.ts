export type Size = { width: number; height: number };

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** The position of each edge, as a fraction of the image's width or height from its top left. */
export type CropRect = { left: number; top: number; right: number; bottom: number };

/** The rotation applies first, so `crop` refers to the rotated image. */
export type ImageEdit = { rotation: Rotation; crop: CropRect };

export type ImageFile = Size & { uri: string };
