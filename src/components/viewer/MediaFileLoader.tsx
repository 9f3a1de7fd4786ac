import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestFileDownload } from '../../store/backup/thunks';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import { useAppDispatch } from '../../store/hooks';
import { hasErrorCode } from '../../utils/errors';
import { RemoteFileNotice } from '../backup/RemoteFileNotice';
import { ErrorView } from '../ErrorView';
import { MissingFileView } from './MissingFileView';
import { Spinner } from './Spinner';

type MediaFileLoaderProps = {
  fileId: string;
  children: (uri: string, thumbnailUri: string | null) => ReactNode;
};

/** Renders `children` once the file is on the disk, downloading it first after a restore. */
export function MediaFileLoader({ fileId, children }: MediaFileLoaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const { currentData: resolved, error, refetch } = useGetMediaFileQuery(fileId);
  const isRemote = resolved?.file.state === 'remote';

  useEffect(() => {
    if (isRemote) {
      dispatch(requestFileDownload(fileId));
    }
  }, [dispatch, fileId, isRemote]);

  if (error && !hasErrorCode(error, 'missing_file')) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  if (!error && !resolved) {
    return <Spinner />;
  }
  if (isRemote) {
    return (
      <View style={styles.centered}>
        <RemoteFileNotice fileId={fileId} />
      </View>
    );
  }
  return resolved?.uri ? <>{children(resolved.uri, resolved.thumbnailUri)}</> : <MissingFileView />;
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: 'center' } });
