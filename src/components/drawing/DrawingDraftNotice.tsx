import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '../../hooks/useActor';
import { useListDrawingDraftsQuery } from '../../store/endpoints/drawings';
import type { BlockTarget } from '../../types/records';
import { Notice } from '../Notice';

/** Offers a drawing that a kill left unsaved, to the student or teacher who was drawing it. */
export function DrawingDraftNotice({ target }: { target: BlockTarget }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useActor(target.classId);
  // An open editor rewrites its draft every second, which would reload the list each time.
  const isFocused = useIsFocused();
  const { currentData: allDrafts = [], isFetching } = useListDrawingDraftsQuery(undefined, {
    skip: !isFocused,
  });
  const drafts = allDrafts.filter(
    (draft) =>
      draft.target.classId === target.classId &&
      draft.target.section === target.section &&
      draft.actor.role === role,
  );
  const [firstDraft] = drafts;

  if (!firstDraft || isFetching) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="brush"
      message={t('drawing.draft.notice', { count: drafts.length })}
      action={{
        label: t('drawing.draft.continue'),
        onPress: () =>
          navigation.navigate('DrawingEditor', { blockId: firstDraft.blockId, target }),
        testID: 'drawing-draft-continue',
      }}
      testID="drawing-draft-notice"
    />
  );
}
