export { OutboxScreen as default } from '@/features/account/outbox/OutboxScreen';
