import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const StepIndicator = ({ stepIndex, stepCount }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: stepIndex + 1, stepCount })}
      className="flex-row justify-center gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-2 rounded-full ${index === stepIndex ? 'w-6 bg-primary' : 'w-2 bg-outline'}`}
        />
      ))}
    </View>
  );
};

export default StepIndicator;
