import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useAccountManager } from '../../data/account/account-context';
import { useDocumentStore } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ProgressSegment } from '../../ui/progress';
import { Screen, ScreenTitle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { attemptSave } from '../../ui/toast';
import { useBackHandler } from '../../ui/use-back-handler';
import { BodyFields } from '../profile/body-fields';
import { EquipmentFields } from '../profile/equipment-fields';
import { TrainingFields } from '../profile/training-fields';
import { useProfileForm } from '../profile/use-profile-form';
import { RankingFields } from './ranking-fields';

const STEPS = [
  {
    name: 'body',
    title: 'Let’s start with you',
    description: 'Your first loads and your score are measured against people like you.',
  },
  {
    name: 'training',
    title: 'How do you train?',
    description: 'This sets your starting point. Loads adjust as you log sessions.',
  },
  {
    name: 'equipment',
    title: 'What can you lift with?',
    description: 'Generated workouts only use what you have. You can log anything.',
  },
  {
    name: 'ranking',
    title: 'See where you stand?',
    description: 'Ranking is optional, and you can change your mind in Settings.',
  },
] as const;

function StepHeader({ stepIndex, onBack }: { stepIndex: number; onBack: () => void }): ReactNode {
  return (
    <Row gap={12} style={{ paddingLeft: 6, paddingRight: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 }}>
      <IconButton
        icon={ChevronLeft}
        iconSize={24}
        label={stepIndex === 0 ? 'Back to sign-in' : 'Back'}
        onPress={onBack}
      />
      <Row gap={4} fill>
        {STEPS.map(({ name }, index) => (
          <ProgressSegment key={name} color={index <= stepIndex ? 'accent' : 'border'} />
        ))}
      </Row>
      <Text variant="footnote" color="textSecondary">
        {stepIndex + 1} of {STEPS.length}
      </Text>
    </Row>
  );
}

export function OnboardingScreen(): ReactNode {
  const accountManager = useAccountManager();
  const documents = useDocumentStore();
  const today = useToday();
  const form = useProfileForm(null);
  const [stepIndex, setStepIndex] = useState(0);
  const [isOptedIn, setIsOptedIn] = useState(false);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  function goToPreviousStep(): void {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else void accountManager.signOut();
  }

  function submitStep(): void {
    const profile = form.validateProfile();
    if (!profile) return;
    if (!isLastStep) {
      setStepIndex(stepIndex + 1);
      return;
    }
    attemptSave(() => {
      documents.saveBody('rankingConsent', { isOptedIn });
      documents.saveBody('bodyweight', { localDate: today, kg: profile.bodyweightKg });
      documents.saveBody('profile', profile);
    });
  }

  useBackHandler(goToPreviousStep, stepIndex > 0);
  return (
    <Screen
      key={step.name}
      gap={24}
      header={<StepHeader stepIndex={stepIndex} onBack={goToPreviousStep} />}
      footer={<Button label={isLastStep ? 'Start training' : 'Continue'} onPress={submitStep} />}
    >
      <ScreenTitle title={step.title}>{step.description}</ScreenTitle>
      {step.name === 'body' && <BodyFields form={form} />}
      {step.name === 'training' && <TrainingFields form={form} />}
      {step.name === 'equipment' && <EquipmentFields form={form} />}
      {step.name === 'ranking' && <RankingFields isOptedIn={isOptedIn} onChange={setIsOptedIn} />}
    </Screen>
  );
}
