import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';

import { stackScreenOptions } from '../../navigation/stackScreenOptions';
import type { LinkEmailParamList, RootScreenProps } from '../../navigation/types';
import { EmailStep } from './components/EmailStep';
import { VerificationSteps } from './components/VerificationSteps';

type StepProps = StackScreenProps<LinkEmailParamList>;

const Stack = createStackNavigator<LinkEmailParamList>();

/** Each step is a route, so that the system's back button returns from the code to the address. */
export function LinkEmailScreen({ navigation: rootNavigation }: RootScreenProps<'LinkEmail'>) {
  // A route parameter would put the address into the URL on the web.
  const [email, setEmail] = useState('');

  function renderEmailStep({ navigation }: StepProps) {
    return (
      <EmailStep
        onCodeSent={(address) => {
          setEmail(address);
          navigation.navigate('Code');
        }}
        onBack={navigation.goBack}
      />
    );
  }

  function renderVerification({ navigation }: StepProps) {
    return (
      <VerificationSteps email={email} onBack={navigation.goBack} onClose={() => rootNavigation.pop()} />
    );
  }

  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Address">{renderEmailStep}</Stack.Screen>
      {/* `email` is empty when the browser reloads this route. */}
      <Stack.Screen name="Code">{email === '' ? renderEmailStep : renderVerification}</Stack.Screen>
    </Stack.Navigator>
  );
}
