import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { registerCommandTask } from '@/services/registerCommandTask';

const services = createServices();

registerCommandTask(services);
registerRootComponent(() => createElement(App, { services }));
