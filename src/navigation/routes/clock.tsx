import type { AreaRoutes } from '../areaRoutes';

export type ClockParamList = Record<never, never>;

export const clockRoutes: AreaRoutes<ClockParamList> = {};
