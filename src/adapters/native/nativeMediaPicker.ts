import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { AppError } from '../../types/errors';
import { getErrorCode } from '../../utils/errors';
import type { MediaPicker, PickedMedia } from '../CameraAdapters';

function toPickedMedia({ type, uri, mimeType, duration }: ImagePickerAsset): PickedMedia {
  if (type !== 'video') {
    return { kind: 'photo', uri };
  }
  const mime = mimeType === 'video/quicktime' || mimeType === 'video/webm' ? mimeType : 'video/mp4';
  return { kind: 'video', uri, mime, durationSec: (duration ?? 0) / 1000 };
}

// The system picker runs in its own process, so it needs no photo library permission.
export const nativeMediaPicker: MediaPicker = {
  async pick(kind, maxCount) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: kind === 'photo' ? 'images' : 'videos',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        // With these two values the picker copies the file and does not decode it.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      });
      return assets?.map(toPickedMedia) ?? [];
    } catch (error) {
      throw getErrorCode(error) === 'storage_full'
        ? error
        : new AppError('unreadable_file', `The picker cannot read the selected ${kind}`);
    }
  },

  async takePendingResults() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.map(toPickedMedia) ?? []) : [];
  },
};
