import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSeparator, listStyles } from '../../components/ListSeparator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import type { RootScreenProps } from '../../navigation/types';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>) {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState(licenses.packages[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen
      hasGutter={false}
      header={<ScreenHeader title={t('settings.licenses')} onBack={navigation.goBack} />}
    >
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={listStyles.content}
        ItemSeparatorComponent={ListSeparator}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            titleLanguage="en"
            subtitle={item.license}
            onPress={() => {
              setSelectedPackage(item);
              setIsSheetVisible(true);
            }}
          />
        )}
      />
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title={selectedPackage.name}>
        <AppText variant="secondary" language="en">
          {licenses.texts[selectedPackage.textIndex]}
        </AppText>
      </Sheet>
    </Screen>
  );
}
