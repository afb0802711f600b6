import { AccuracyStep } from './components/AccuracyStep';
import { LanguageStep } from './components/LanguageStep';
import { useOnboardingStep } from './hooks/useOnboardingStep';

export function OnboardingScreen() {
  const { step, goForward, goBack } = useOnboardingStep();
  return step === 'language' ? <LanguageStep onContinue={goForward} /> : <AccuracyStep onBack={goBack} />;
}
