import type { ComponentType } from 'react';

export type AreaRoute = {
  /** Takes no props: it reads its params with `useRouteParams`. */
  component: ComponentType;
  /** The deep link path, such as `projects/:projectId`. Other params travel in the query. */
  path?: string;
};

export type AreaRoutes<ParamList> = Record<keyof ParamList, AreaRoute>;
