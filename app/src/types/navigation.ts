import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AppRoutes = {
  Home: undefined;
  /** `newSchoolYear` opens straight on the choice of class. */
  StudentForm: { studentId?: string; newSchoolYear?: boolean } | undefined;
  NoticeList: { studentId: string };
  /** All the children's notices. */
  Timeline: { start?: 'unread' | 'search' } | undefined;
  NoticeDetail: { noticeId: string; studentId: string };
  Meals: { studentId?: string } | undefined;
  Settings: undefined;
};

export type ScreenProps<Route extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
