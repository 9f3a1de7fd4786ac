import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBlockQuery } from '../../store/endpoints/blocks';
import type { Block } from '../../types/records';
import { ErrorView } from '../ErrorView';
import { ScreenHeader } from '../ScreenHeader';
import { DarkScreen } from './DarkScreen';
import { MissingFileView } from './MissingFileView';
import { Spinner } from './Spinner';

type BlockViewerProps = {
  blockId: string;
  testID: string;
  children: (block: Block) => ReactNode;
};

/** The full-screen frame around one block, with its loading and error states. */
export function BlockViewer({ blockId, testID, children }: BlockViewerProps): ReactElement {
  const { t } = useTranslation();
  const { data: block, error, refetch } = useGetBlockQuery(blockId);
  const title = block ? t(`common.blockKinds.${block.content.kind}`) : undefined;

  function renderContent(): ReactNode {
    if (block) {
      return children(block);
    }
    if (error) {
      return <ErrorView error={error} onRetry={refetch} />;
    }
    return block === null ? <MissingFileView /> : <Spinner />;
  }

  return (
    <DarkScreen header={<ScreenHeader title={title} leading="close" />} testID={testID}>
      {renderContent()}
    </DarkScreen>
  );
}
