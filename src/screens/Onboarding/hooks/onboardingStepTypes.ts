export type OnboardingStep = 'language' | 'accuracy';

/** Onboarding runs before the navigator mounts, so this hook handles the system's back button. */
export type UseOnboardingStep = () => {
  step: OnboardingStep;
  goForward: () => void;
  goBack: () => void;
};
