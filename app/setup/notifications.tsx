export { NotificationStepScreen as default } from '@/components/onboarding/NotificationStepScreen';
