import { formatShareText, summarizeSession, type Session } from '@tracker/core';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Share } from 'react-native';
import { useDocumentStore } from '../../data/hooks';
import { getCatalog, getLoadContext, getProfile } from '../../data/store/selectors';
import { IconButton } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useRecordCount } from '../records/use-record-count';

export function ShareSessionButton({ session }: { session: Session }): ReactNode {
  const documents = useDocumentStore();
  const recordCount = useRecordCount(session.id);

  function shareSession(): void {
    const message = formatShareText(summarizeSession(session), {
      getExercise: getCatalog(documents).getExercise,
      unit: getProfile(documents).unit,
      getExerciseUnit: (exerciseId) => getLoadContext(documents, exerciseId).unit,
      recordCount,
    });
    Share.share({ title: session.title, message }).catch(() => showToast('Sharing didn’t open. Try again.'));
  }

  return <IconButton icon={ShareIcon} label="Share session" onPress={shareSession} />;
}
