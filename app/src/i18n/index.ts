import { localeSchema, type Locale } from '@notice-board/contract';
import { mapValues } from 'es-toolkit';
import { createInstance, type TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { body } from './strings/body';
import { common } from './strings/common';
import { detail } from './strings/detail';
import { home } from './strings/home';
import { meals } from './strings/meals';
import { notices } from './strings/notices';
import { push } from './strings/push';
import { settings } from './strings/settings';
import { student } from './strings/student';

const areas = {
  body,
  common,
  detail,
  home,
  meals,
  notices,
  push,
  settings,
  student,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['ko'] };
    };
  }
}

function phoneLocale(): Locale {
  return findBestLanguageTag(localeSchema.options)?.languageTag ?? 'ko';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: phoneLocale(),
  fallbackLng: 'ko',
  initAsync: false,
  resources: {
    ko: { translation: mapValues(areas, area => area.ko) },
    en: { translation: mapValues(areas, area => area.en) },
  },
  // Strings go to Text, never to HTML.
  interpolation: { escapeValue: false },
});

interface Translation {
  t: TFunction;
}

export const TranslationContext = createContext<Translation>({ t: i18n.t });

export const useTranslation = (): Translation => useContext(TranslationContext);

export function currentLocale(): Locale {
  return i18n.resolvedLanguage === 'en' ? 'en' : 'ko';
}

/** Android keeps the app's JavaScript running when the phone's language changes. */
export function followPhoneLanguage(): void {
  if (phoneLocale() !== currentLocale()) {
    i18n.changeLanguage(phoneLocale());
  }
}
