import type { Services } from './services';

// SEAM
export function registerCommandTask(_services: Services): void {}
