export { NoticeScreen as default } from '@/components/onboarding/NoticeScreen';
