export { WatersScreen as default } from '@/components/waters/WatersScreen';
