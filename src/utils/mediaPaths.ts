import { EXTENSIONS_BY_MIME, type MediaFile, type MediaMime } from '../types/mediaFile';

export function getMediaPaths(
  fileId: string,
  mime: MediaMime,
): Pick<MediaFile, 'localPath' | 'thumbnailPath'> {
  return {
    localPath: `media/${fileId}.${EXTENSIONS_BY_MIME[mime]}`,
    thumbnailPath: mime.startsWith('image/') ? `media/${fileId}.thumbnail.jpg` : null,
  };
}
