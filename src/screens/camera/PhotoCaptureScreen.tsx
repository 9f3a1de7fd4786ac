import type { ReactElement } from 'react';

import { CaptureView } from '../../components/camera/CaptureView';
import { CropEditor } from '../../components/camera/CropEditor';
import { DarkScreen } from '../../components/viewer/DarkScreen';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import type { RootScreenProps } from '../../types/routes';

export function PhotoCaptureScreen({ route }: RootScreenProps<'PhotoCapture'>): ReactElement {
  const capture = usePhotoCapture(route.params.target);
  const [source] = capture.queue;

  if (source) {
    return <CropEditor key={source.fileId} source={source} capture={capture} />;
  }
  // The screen is closing. Showing the camera would start it, or prompt for its permission, again.
  if (capture.isDone) {
    return <DarkScreen header={null} testID="camera-done" />;
  }
  return (
    <CaptureView
      mode="photo"
      isBusy={capture.isBusy}
      onShutter={capture.takePhoto}
      onGallery={capture.pickPhotos}
    />
  );
}
