export { LockScreenSetupScreen as default } from '@/components/lockScreen/LockScreenSetupScreen';
