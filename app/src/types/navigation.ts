import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Opens the form straight on the choice of a class, of a school of the next type, or of boards. */
export type FormStart = 'class' | 'nextSchool' | 'boards';

export type AppRoutes = {
  Home: undefined;
  StudentForm: { studentId?: string; start?: FormStart } | undefined;
  NoticeList: { studentId: string };
  /** All the children's notices. */
  Timeline: { start?: 'unread' | 'search'; text?: string } | undefined;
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
