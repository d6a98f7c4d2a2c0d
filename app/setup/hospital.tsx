export { HospitalStepScreen as default } from '@/components/onboarding/HospitalStepScreen';
