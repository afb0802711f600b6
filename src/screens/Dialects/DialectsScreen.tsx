import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Flag } from '../../components/Flag';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { DIALECT_LANGUAGES, DIALECTS } from '../../services/dialects/dialects';
import { DialectCard } from './components/DialectCard';
import { styles } from './styles/DialectsScreen.styles';

const LANGUAGES_WITH_DIALECTS = [...new Set(Object.values(DIALECT_LANGUAGES))];

export function DialectsScreen({ navigation }: RootScreenProps<'Dialects'>) {
  const { t } = useTranslation();
  const header = (
    <ScreenHeader
      title={t('dialects.title')}
      subtitle={t('dialects.subtitle')}
      onBack={() => navigation.goBack()}
    />
  );
  return (
    <Screen header={header} isScrollable>
      {LANGUAGES_WITH_DIALECTS.map((language) => (
        <Fragment key={language}>
          <View style={styles.languageHeading}>
            <Flag language={language} />
            <AppText variant="heading" accessibilityRole="header">
              {t(`languages.${language}`)}
            </AppText>
          </View>
          <View style={styles.grid}>
            {DIALECTS.filter((dialect) => DIALECT_LANGUAGES[dialect] === language).map((dialect) => (
              <DialectCard
                key={dialect}
                dialect={dialect}
                onPress={() => navigation.navigate('Dialect', { dialect })}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </Screen>
  );
}
