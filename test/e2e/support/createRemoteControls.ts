import type { Page } from 'playwright-core';

import type { Controls } from '../../../dev/app/createControls';

/** The dev entry's controls, called from Node. */
export type RemoteControls = {
  [Name in keyof Controls]: (
    ...parameters: Parameters<Controls[Name]>
  ) => Promise<Awaited<ReturnType<Controls[Name]>>>;
};

export function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: keyof Controls) =>
      (...parameters: unknown[]) =>
        page.evaluate((call) => Reflect.apply(window.controls![call.name], null, call.parameters), {
          name,
          parameters,
        }),
  });
}
