import { describeAdapters } from './describeAdapters';

describeAdapters('http');
