import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';

import type { Capabilities } from '../../api/generated';
import type { RootStackParamList } from '../../navigation/types';
import { useCapabilitiesStore } from '../../stores/capabilitiesStore';
import { PlusScreen } from './PlusScreen';

jest.mock('../../services/services', () => ({ getServices: () => ({ store: null }) }));

const Stack = createStackNavigator<RootStackParamList>();

async function renderPaywall(changedFeatures: Partial<Capabilities['features']>): Promise<void> {
  const features = { songs: true, calls: true, email: true, billing: true, ...changedFeatures };
  useCapabilitiesStore.setState({ capabilities: { languages: {}, features } });
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Plus" component={PlusScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('Maju Plus');
}

test('a device without a store points to the phone app', async () => {
  await renderPaywall({});

  expect(screen.getByText(/Plus is bought in the Maju phone app/)).toBeTruthy();
});

test('a server without billing says that Plus is not on sale', async () => {
  await renderPaywall({ billing: false });

  expect(screen.getByText('Plus isn’t on sale here right now.')).toBeTruthy();
});

test.each([
  [true, 1],
  [false, 0],
])('with features.calls %s video meetings are listed %i times', async (calls, expectedCount) => {
  await renderPaywall({ calls });

  expect(screen.queryAllByText('Video meetings')).toHaveLength(expectedCount);
});
