import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Schema } from '@/lib/api';

type WaitingReport = Schema<'WaitingReport'>;

type ReportSelection = {
  isActive: boolean;
  /** The reports as they were when selected, so that a later version is never approved unseen. */
  reports: WaitingReport[];
  hasReport(report: WaitingReport): boolean;
  /** Also starts selection mode. */
  toggleReport(report: WaitingReport): void;
  start(): void;
  end(): void;
};

/** The selection mode of the inbox. Android's back button ends it. */
export function useReportSelection(): ReportSelection {
  const [selectedReports, setSelectedReports] = useState<WaitingReport[] | null>(null);
  const isActive = selectedReports !== null;
  const reports = selectedReports ?? [];
  const hasReport = (report: WaitingReport): boolean => reports.some(({ id }) => id === report.id);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedReports(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    isActive,
    reports,
    hasReport,
    toggleReport(report) {
      const otherReports = reports.filter(({ id }) => id !== report.id);
      setSelectedReports(hasReport(report) ? otherReports : [...otherReports, report]);
    },
    start: () => setSelectedReports([]),
    end: () => setSelectedReports(null),
  };
}
