export { VoiceShortcutsScreen as default } from '@/components/shortcuts/VoiceShortcutsScreen';
