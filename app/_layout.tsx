export { RecoveryScreen as ErrorBoundary } from '@/components/layout/recovery-screen';
export { RootNavigator as default } from '@/components/layout/root-navigator';
