import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneServices } from '@/services/createPhoneServices';
import { getEnvironment } from '@/services/environment';

const services = createPhoneServices(getEnvironment());

registerRootComponent(() => createElement(App, { services }));
