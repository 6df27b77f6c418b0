import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { ListRow } from '../../ui/list';
import { Switch } from '../../ui/switch';
import { attemptSave } from '../../ui/toast';
import { useIsOptedIn } from './use-ranking';

const LABEL = 'Keep my score private';

export function RankingPrivacyRow({ hasIcon = true }: { hasIcon?: boolean }): ReactNode {
  const { store, sync } = useAccount();
  const isOptedIn = useIsOptedIn();

  function savePrivacy(isPrivate: boolean): void {
    if (attemptSave(() => store.documents.saveBody('rankingConsent', { isOptedIn: !isPrivate })))
      sync.syncNow();
  }

  return (
    <ListRow
      icon={hasIcon ? EyeOff : undefined}
      title={LABEL}
      trailing={<Switch label={LABEL} isOn={!isOptedIn} onChange={savePrivacy} />}
    />
  );
}
