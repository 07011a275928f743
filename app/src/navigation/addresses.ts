import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { AppRoutes } from '../types/navigation';

/** In a browser each screen has an address, for Back and for a reload. No API path starts with /app. */
export const ADDRESSES: LinkingOptions<AppRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      StudentForm: 'app/student/:studentId?',
      NoticeList: 'app/boards/:studentId',
      Timeline: 'app/timeline',
      NoticeDetail: 'app/notice/:studentId/:noticeId',
      Meals: 'app/meals/:studentId?',
      Settings: 'app/settings',
    },
  },
};
