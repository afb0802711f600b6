import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import type { OnboardingStep, UseOnboardingStep } from './onboardingStepTypes';

export const useOnboardingStep: UseOnboardingStep = () => {
  const [step, setStep] = useState<OnboardingStep>('language');

  useEffect(() => {
    if (step === 'language') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('language');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  return { step, goForward: () => setStep('accuracy'), goBack: () => setStep('language') };
};
