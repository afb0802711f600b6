import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AccuracyStep } from './components/AccuracyStep';
import { LanguageStep } from './components/LanguageStep';

export function OnboardingScreen() {
  const [step, setStep] = useState<'language' | 'accuracy'>('language');

  useEffect(() => {
    if (step === 'language' || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('language');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  return step === 'language' ? (
    <LanguageStep onContinue={() => setStep('accuracy')} />
  ) : (
    <AccuracyStep onBack={() => setStep('language')} />
  );
}
