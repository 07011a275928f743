import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SchemeContext } from '../../hooks/usePalette';
import { TranslationContext } from '../../i18n';

/** Watches the phone's language and dark mode once, since each watcher is slow to set up and every text needs them. */
export function PhonePreferences({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <TranslationContext value={useTranslation()}>
        {children}
      </TranslationContext>
    </SchemeContext>
  );
}
