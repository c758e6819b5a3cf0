import { createContext, use } from 'react';

import type { AppModel } from './startApp';

export const AppContext = createContext<AppModel | null>(null);

export function useApp(): AppModel {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called outside AppContext');
  return app;
}
