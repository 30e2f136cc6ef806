import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import { useToday } from '@/hooks/useToday';
import { isCalendarDate } from '@/utils/calendarDate';

import type { RootParamList, TabParamList } from './types';

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

/** `useNavigation` with the stack's `push`, `replace` and `popTo`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns the params of the current screen: `useRouteParams<'ProjectDetail'>()`. */
export function useRouteParams<Name extends keyof RootParamList>(): RootParamList[Name] {
  return useRoute().params as RootParamList[Name];
}

type OpenTab = <Name extends keyof TabParamList>(name: Name, params?: TabParamList[Name]) => void;

/** Returns a function that closes any pushed screens and opens a tab: `('Time', { tab: 'day' })`. */
export function useOpenTab(): OpenTab {
  const navigation = useAppNavigation();
  return useCallback(
    (screen, params) =>
      navigation.navigate('Tabs', { screen, params } as RootParamList['Tabs'], { pop: true }),
    [navigation],
  );
}

/** The date that the Day, Week and Schedule panes share; today until one of them changes it. */
export function useSelectedDate(): [date: string, setDate: (date: string) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Time'>>();
  const date = useRoute<RouteProp<TabParamList, 'Time'>>().params?.date;
  const today = useToday();
  const setDate = useCallback(
    (value: string) => navigation.setParams({ date: value }),
    [navigation],
  );
  // A deep link can carry any text.
  return [date && isCalendarDate(date) ? date : today, setDate];
}
