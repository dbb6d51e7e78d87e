import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useUpdateSettings } from '../../hooks/useSettings';
import BackupStep from './components/BackupStep';
import PermissionsStep from './components/PermissionsStep';
import PrivacyStep from './components/PrivacyStep';
import StepIndicator from './components/StepIndicator';

const STEPS = [PrivacyStep, BackupStep, PermissionsStep];

const OnboardingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const handleBack = () => setStepIndex(stepIndex - 1);
  const handleFinish = () => updateSettings({ hasCompletedOnboarding: true });

  useAndroidBack(handleBack, isFocused && stepIndex > 0);

  const header = (
    <View className="min-h-[56px] flex-row items-center justify-between px-2 pt-3">
      {stepIndex === 0 ? (
        <Button
          title={t('onboarding.restore')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('ImportBackup')}
        />
      ) : (
        <IconButton
          icon={faArrowLeft}
          label={t('common.back')}
          className="ml-2"
          onPress={handleBack}
        />
      )}
      {!isLastStep && (
        <Button
          title={t('onboarding.skip')}
          variant="text"
          size="small"
          onPress={handleFinish}
        />
      )}
    </View>
  );

  const footer = (
    <View className="gap-4 px-2">
      <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
      <Button
        title={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
        onPress={isLastStep ? handleFinish : () => setStepIndex(stepIndex + 1)}
      />
    </View>
  );

  return (
    <Screen key={stepIndex} header={header} footer={footer}>
      <View className="grow justify-center gap-6">
        <Step />
      </View>
    </Screen>
  );
};

export default OnboardingScreen;
