export { HandsFreeScreen as default } from '@/components/handsFree/HandsFreeScreen';
