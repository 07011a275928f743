import { createNavigationContainerRef } from '@react-navigation/native';
import type { AppRoutes } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<AppRoutes>();
