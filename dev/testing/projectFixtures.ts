import type { Schema } from '@/lib/api';

export function buildProject(overrides: Partial<Schema<'Project'>> = {}): Schema<'Project'> {
  return {
    id: 'project-1',
    firmId: 'firm-1',
    code: 'NE-204',
    name: 'Refinery turnaround',
    clientCompanyId: 'client-1',
    clientCompanyName: 'Norvale Energy',
    workLocationId: 'location-1',
    workLocationName: 'East refinery',
    startDate: '2024-03-01',
    endDate: null,
    budgetHours: 100,
    status: 'active',
    purchaseOrderNumber: null,
    usedHours: 85,
    pendingHours: 0,
    usagePercent: 85,
    usageLevel: 'warning',
    ...overrides,
  };
}

export function buildPerformance(
  overrides: Partial<Schema<'ProjectPerformance'>> = {},
): Schema<'ProjectPerformance'> {
  return {
    budgetHours: 100,
    usedHours: 85,
    pendingHours: 6.5,
    usagePercent: 85,
    usageLevel: 'warning',
    billableHours: 68,
    billablePercent: 80,
    forecast: { status: 'insufficient_history', exhaustionDate: null, weeklyHours: null },
    weeks: [
      { weekStart: '2025-01-06', usedHours: 45, pendingHours: 0 },
      { weekStart: '2025-01-20', usedHours: 40, pendingHours: 6.5 },
    ],
    employees: [
      {
        employeeId: 'employee-jonas',
        employeeName: 'Jonas Okafor',
        usedHours: 85,
        pendingHours: 6.5,
      },
    ],
    ...overrides,
  };
}

export function buildAssignment(
  overrides: Partial<Schema<'Assignment'>> = {},
): Schema<'Assignment'> {
  return {
    id: 'assignment-1',
    projectId: 'project-1',
    projectName: 'Refinery turnaround',
    projectCode: 'NE-204',
    employeeId: 'employee-jonas',
    employeeName: 'Jonas Okafor',
    startDate: '2024-03-01',
    endDate: null,
    role: 'Engineer',
    workPeriodId: 'period-1',
    workPeriodName: 'Day shift',
    hourlyRate: '90.50',
    ...overrides,
  };
}
