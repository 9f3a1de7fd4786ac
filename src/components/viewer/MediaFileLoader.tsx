import type { ReactElement, ReactNode } from 'react';

import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import { hasErrorCode } from '../../utils/errors';
import { ErrorView } from '../ErrorView';
import { MissingFileView } from './MissingFileView';
import { Spinner } from './Spinner';

type MediaFileLoaderProps = {
  fileId: string;
  children: (uri: string, thumbnailUri: string | null) => ReactNode;
};

/** Renders `children` once the file is on the disk, and the reason for the wait until then. */
export function MediaFileLoader({ fileId, children }: MediaFileLoaderProps): ReactElement {
  const { currentData: resolved, error, refetch } = useGetMediaFileQuery(fileId);

  if (error && !hasErrorCode(error, 'missing_file')) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  if (!error && !resolved) {
    return <Spinner />;
  }
  return resolved?.uri ? <>{children(resolved.uri, resolved.thumbnailUri)}</> : <MissingFileView />;
}
