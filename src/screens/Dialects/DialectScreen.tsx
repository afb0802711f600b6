import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { DIALECT_LANGUAGES, isDialect } from '../../services/dialects/dialects';
import { DialectPanel } from './components/DialectPanel';

export function DialectScreen({ navigation, route }: RootScreenProps<'Dialect'>) {
  const { t } = useTranslation();
  const { dialect } = route.params;
  const goBack = () => navigation.goBack();

  // A link can carry any value.
  if (!isDialect(dialect)) {
    return (
      <Screen header={<ScreenHeader title={t('dialects.title')} onBack={goBack} />}>
        <ErrorState title={t('errors.not_found')} />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={t(`dialects.names.${dialect}`)}
      subtitle={t(`languages.${DIALECT_LANGUAGES[dialect]}`)}
      onBack={goBack}
    />
  );
  return (
    <Screen header={header} isScrollable>
      <DialectPanel dialect={dialect} />
    </Screen>
  );
}
