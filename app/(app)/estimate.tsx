export { EstimateScreen as default } from '@/components/eta/EstimateScreen';
