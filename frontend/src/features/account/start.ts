import { startOutbox } from '@/api/outboxSender';
import { loadSession } from '@/api/session';

export default async function start(): Promise<void> {
  await loadSession();
  startOutbox(() => import('@/features/outbox/jobs'));
}
