export { BagItemScreen as default } from '@/components/bag/BagItemScreen';
