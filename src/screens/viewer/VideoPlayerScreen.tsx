import type { ReactElement } from 'react';

import { RecordingGuard } from '../../components/audio/RecordingGuard';
import { BlockViewer } from '../../components/viewer/BlockViewer';
import { MediaFileLoader } from '../../components/viewer/MediaFileLoader';
import { VideoPlayback } from '../../components/viewer/VideoPlayback';
import type { RootScreenProps } from '../../types/routes';

export function VideoPlayerScreen({ route }: RootScreenProps<'VideoPlayer'>): ReactElement {
  return (
    <RecordingGuard>
      <BlockViewer blockId={route.params.blockId} testID="video-viewer">
        {({ content }) =>
          content.kind === 'video' && (
            <MediaFileLoader fileId={content.fileId}>
              {(uri) => <VideoPlayback uri={uri} caption={content.caption} />}
            </MediaFileLoader>
          )
        }
      </BlockViewer>
    </RecordingGuard>
  );
}
