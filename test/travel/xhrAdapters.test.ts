/**
 * On a phone axios uses XMLHttpRequest, which jsdom provides here.
 * @jest-environment jsdom
 */
import { TextEncoder } from 'node:util';
import { describeAdapters } from './describeAdapters';

// Hermes has TextEncoder; jsdom does not.
Object.assign(globalThis, { TextEncoder });

describeAdapters('xhr');
