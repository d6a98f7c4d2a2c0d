export { EmergencyNumberScreen as default } from '@/components/help/EmergencyNumberScreen';
