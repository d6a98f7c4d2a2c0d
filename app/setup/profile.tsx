export { ProfileStepScreen as default } from '@/components/onboarding/ProfileStepScreen';
