import type { ReactNode } from 'react';

import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import type { AudioContent } from '../../types/blockContent';
import { AudioPlayer } from '../audio/AudioPlayer';
import { RemoteFileNotice } from '../backup/RemoteFileNotice';
import type { BlockBodyProps } from './BlockBodyProps';
import { MissingFileNotice } from './MissingFileNotice';

export function AudioBlockBody({ block: { content } }: BlockBodyProps<AudioContent>): ReactNode {
  const { currentData, isError } = useGetMediaFileQuery(content.fileId);

  if (currentData?.file.state === 'remote') {
    return <RemoteFileNotice fileId={content.fileId} />;
  }
  if (isError || currentData?.uri === null) {
    return <MissingFileNotice />;
  }
  return <AudioPlayer key={content.fileId} content={content} uri={currentData?.uri ?? null} />;
}
