export { MidwifeScreen as default } from '@/components/help/MidwifeScreen';
