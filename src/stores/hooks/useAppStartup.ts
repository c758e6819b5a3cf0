import { useEffect, useState } from 'react';

import type { Services } from '@/services/Services';

import { type AppModel, startApp } from '../startApp';

export type Startup =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; app: AppModel };

export function useAppStartup(services: Services) {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const appPromise = startApp(services).then(
      (app) => {
        setStartup({ status: 'ready', app });
        return app;
      },
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
    return () => void appPromise.then((app) => app?.stopApp());
  }, [services, attemptCount]);

  function retryStartup() {
    setStartup({ status: 'starting' });
    setAttemptCount(attemptCount + 1);
  }

  return { startup, retryStartup };
}
