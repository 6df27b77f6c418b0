import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ListCard, ListRow, Section } from '../../ui/list';
import { CoachPlanRow } from '../billing/coach-plan-row';
import { RankingPrivacyRow } from '../ranking/ranking-privacy-row';
import { DeleteAccountSheet, SignOutSheet } from './account-sheets';
import { AppearanceRow } from './appearance-row';

export function AccountSection(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title="Account">
      <ListCard>
        <CoachPlanRow />
        <AppearanceRow />
        <RankingPrivacyRow />
        <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow icon={Trash} title="Delete account" isDestructive onPress={() => setOpenSheet('delete')} />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}
