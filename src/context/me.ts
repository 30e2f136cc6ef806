import { createContext } from 'react';

import type { Me } from '@/store/session';

/** Provided above the signed-in screens, so that they never render with a missing profile. */
export const MeContext = createContext<Me | null>(null);
