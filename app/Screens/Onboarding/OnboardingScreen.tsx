import { BusyButton } from '@Components/BusyButton';
import { Button, IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Introduction } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { Row } from '@Components/Stack';
import { CATEGORIES } from '@Constants/categories';
import { useTheme, useTranslate } from '@Contexts/contexts';
import { type Settings, settingsSchema } from '@Domain/Settings/settings';
import { useBackButton } from '@Hooks/useBackButton';
import { useQuery } from '@Hooks/useQuery';
import { useValidatedForm, type ValidatedForm } from '@Hooks/useValidatedForm';
import { useNavigation } from '@react-navigation/native';
import { HealthIntroduction } from '@Screens/Health/Components/HealthIntroduction';
import { SETTINGS_SECTIONS } from '@Screens/Settings/Components/SettingsFields';
import type { AppContext } from '@UseCases/context';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { clamp, omit } from 'es-toolkit';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FinishStep } from './Components/FinishStep';
import { WelcomeStep } from './Components/WelcomeStep';

const STEPS = ['welcome', 'sleep', 'work', 'budgets', 'health', 'finish'] as const;

const STEP_CATEGORIES = {
  sleep: CATEGORIES.sleepMin,
  work: CATEGORIES.work,
  budgets: CATEGORIES.caffeine,
};

function StepContent({
  step,
  form,
}: {
  step: (typeof STEPS)[number];
  form: ValidatedForm<Settings>;
}) {
  const t = useTranslate();
  if (step === 'welcome') return <WelcomeStep />;
  if (step === 'health') return <HealthIntroduction />;
  if (step === 'finish') return <FinishStep />;
  const Fields = SETTINGS_SECTIONS[step];
  return (
    <>
      <Introduction
        category={STEP_CATEGORIES[step]}
        title={t(`onboarding.${step}.title`)}
        message={t(`onboarding.${step}.message`)}
      />
      <Fields form={form} />
    </>
  );
}

function StepDots({ stepIndex }: { stepIndex: number }) {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('onboarding.progress', { stepNumber: stepIndex + 1, stepCount: STEPS.length })}
      gap={6}
    >
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: colors.link, opacity: index <= stepIndex ? 1 : 0.25 },
          ]}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const settings = useQuery(readSettings);
  const form = useValidatedForm(settingsSchema, settings);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const stepIndex = useDeferredValue(selectedIndex);
  const step = STEPS[stepIndex];

  // Leaving a step in either direction validates it, so an error is never on a hidden step.
  const goToStep = (index: number) =>
    form.submitForm(() => setSelectedIndex(clamp(index, 0, STEPS.length - 1)));
  const finishOnboarding = (context: AppContext) =>
    form.submitForm((values) =>
      updateSettings(context, { ...omit(values, ['locale', 'healthLinked']), onboarded: true }),
    );

  useBackButton(() => goToStep(selectedIndex - 1), stepIndex > 0);

  return (
    <Screen
      key={step}
      header={
        <Row justify="space-between" style={styles.header}>
          <View style={commonStyles.touchTarget}>
            {stepIndex > 0 && (
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                onPress={() => goToStep(selectedIndex - 1)}
              />
            )}
          </View>
          <StepDots stepIndex={selectedIndex} />
          <View style={commonStyles.touchTarget} />
        </Row>
      }
      footer={
        <>
          {step === 'welcome' && (
            <Button
              isSmall
              variant="text"
              label={t('onboarding.import')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
          {step === 'finish' ? (
            <BusyButton label={t('onboarding.start')} onPress={finishOnboarding} />
          ) : (
            <Button
              variant={step === 'health' && !settings.healthLinked ? 'secondary' : 'primary'}
              label={t('common.continue')}
              onPress={() => goToStep(selectedIndex + 1)}
            />
          )}
        </>
      }
    >
      <StepContent step={step} form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
});
