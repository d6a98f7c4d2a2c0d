export { EmergencyBirthScreen as default } from '@/components/help/EmergencyBirthScreen';
