export { DryRunScreen as default } from '@/components/shortcuts/DryRunScreen';
