import { useEffect, useState } from 'react';

import type { OnboardingStep, UseOnboardingStep } from './onboardingStepTypes';

function readHistoryStep(): OnboardingStep {
  return window.history.state?.onboardingStep === 'accuracy' ? 'accuracy' : 'language';
}

export const useOnboardingStep: UseOnboardingStep = () => {
  const [step, setStep] = useState(readHistoryStep);

  useEffect(() => {
    const handlePopState = () => setStep(readHistoryStep());
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, []);

  function goForward() {
    // The entry keeps the current URL, which holds the pending link.
    window.history.pushState({ onboardingStep: 'accuracy' }, '');
    setStep('accuracy');
  }

  return { step, goForward, goBack: () => window.history.back() };
};
