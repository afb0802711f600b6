import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { DirectionView } from './DirectionView';
import type { LanguageCode } from '../constants/languages';
import { useConnectivityStore } from '../stores/connectivityStore';
import { i18n, loadLocale } from '../i18n/i18n';

interface LanguageScopeProps {
  language: LanguageCode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Renders its children with the strings, font and layout direction of `language`. */
export function LanguageScope({ language, style, children }: LanguageScopeProps) {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const scopedI18n = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);

  useEffect(() => {
    // The scope shows English until the locale loads; a failed load is repeated on reconnection.
    loadLocale(language).catch(() => undefined);
  }, [language, isOnline]);

  return (
    <I18nextProvider i18n={scopedI18n}>
      <DirectionView language={language} style={style}>
        {children}
      </DirectionView>
    </I18nextProvider>
  );
}
