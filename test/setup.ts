import AsyncStorage from '@react-native-async-storage/async-storage';

import '../src/i18n/i18n';

beforeEach(async () => {
  await AsyncStorage.clear();
});
