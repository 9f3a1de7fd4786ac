import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EXPORT_BLOCK_COUNT, MAX_EXPORT_IMAGE_COUNT } from '../../config/export';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { usePdfExport } from '../../hooks/usePdfExport';
import { useGetExportSummaryQuery } from '../../store/endpoints/export';
import type { ExportScope } from '../../types/export';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { SkeletonRows } from '../SkeletonRows';
import { SwitchRow } from '../SwitchRow';
import { ExportOverview } from './ExportOverview';
import { ExportProgressBar } from './ExportProgressBar';

type ExportSheetProps = { scope: ExportScope; onClose: () => void };

export function ExportSheet({ scope, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { data: summary, error, refetch } = useGetExportSummaryQuery({ scope, language });
  const { startExport, progress, errorMessage } = usePdfExport(scope, onClose);
  const [isLargePrint, setIsLargePrint] = useState(false);
  const canExport = summary !== undefined && summary.blockCount > 0 && !summary.isOverLimit;

  function renderBody(): ReactElement {
    if (error) {
      const action = { label: t('common.retry'), onPress: refetch };
      return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
    }
    if (!summary) {
      return <SkeletonRows rowCount={2} rowHeight={64} />;
    }
    if (summary.isOverLimit) {
      const message = t('export.overLimit', {
        maxBlockCount: MAX_EXPORT_BLOCK_COUNT,
        maxImageCount: MAX_EXPORT_IMAGE_COUNT,
      });
      return <Notice tone="warning" message={message} />;
    }
    if (summary.blockCount === 0) {
      return <Notice message={t('export.nothingToShare')} />;
    }
    if (errorMessage) {
      return <Notice tone="danger" title={t('export.failed')} message={errorMessage} />;
    }
    return (
      <>
        <ExportOverview summary={summary} />
        {!progress && (
          <RowGroup>
            <SwitchRow
              icon="text"
              title={t('export.largePrint')}
              subtitle={t('export.largePrintHint')}
              value={isLargePrint}
              onChange={setIsLargePrint}
              testID="export-large-print"
            />
          </RowGroup>
        )}
        {summary.hasRecordings && <Notice message={t('export.recordings')} />}
      </>
    );
  }

  const footer = progress ? (
    <>
      <ExportProgressBar {...progress} />
      <Button
        label={t('common.cancel')}
        variant="tinted"
        onPress={onClose}
        testID="export-cancel"
      />
    </>
  ) : (
    <Button
      label={t(errorMessage ? 'common.retry' : 'common.share')}
      icon="share-outline"
      onPress={() => void startExport({ language, isLargePrint })}
      testID="export-share"
    />
  );

  return (
    <Sheet
      title={t('export.title')}
      onClose={onClose}
      footer={canExport ? footer : undefined}
      testID="export-sheet"
    >
      {renderBody()}
    </Sheet>
  );
}
