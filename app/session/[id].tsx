export { SessionDetailScreen as default } from '@/components/history/session-detail-screen';
