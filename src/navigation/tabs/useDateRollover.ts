import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useToday } from '@/hooks/useToday';

/** Clears the route's `date` param when it named today and that day ends. */
export function useDateRollover(): void {
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const params: { date?: string } | undefined = useRoute().params;
  const date = params?.date;
  const today = useToday();
  const previousToday = useRef(today);

  useEffect(() => {
    if (today === previousToday.current) return;
    if (date === previousToday.current) navigation.setParams({ date: undefined });
    previousToday.current = today;
  }, [date, navigation, today]);
}
