export { FirstBabyScreen as default } from '@/components/onboarding/FirstBabyScreen';
