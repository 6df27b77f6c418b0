import type { ReactNode } from 'react';
import { useDocumentStore, useProfile } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { attemptSave } from '../../ui/toast';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { BodyFields } from './body-fields';
import { EquipmentFields } from './equipment-fields';
import { TrainingFields } from './training-fields';
import { useProfileForm } from './use-profile-form';

export function ProfileScreen(): ReactNode {
  const documents = useDocumentStore();
  const today = useToday();
  const savedProfile = useProfile();
  const form = useProfileForm(savedProfile);
  const { leaveScreen, leaveSheet } = useLeaveGuard(form.isEdited);

  function saveProfile(): void {
    const profile = form.validateProfile();
    if (!profile) return;
    const isSaved = attemptSave(() => {
      if (profile.bodyweightKg !== savedProfile.bodyweightKg)
        documents.saveBody('bodyweight', { localDate: today, kg: profile.bodyweightKg });
      documents.saveBody('profile', profile);
    });
    if (isSaved) leaveScreen();
  }

  const footer = (
    <>
      <ErrorText
        message={Object.values(form.errors).some(Boolean) ? 'Check the fields marked above.' : null}
      />
      <Button label="Save profile" onPress={saveProfile} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Profile" />} footer={footer} gap={24}>
      <BodyFields form={form} />
      <TrainingFields form={form} />
      <EquipmentFields form={form} />
      {leaveSheet}
    </Screen>
  );
}
