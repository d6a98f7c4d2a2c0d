export { BagScreen as default } from '@/components/bag/BagScreen';
