import { create } from 'zustand';
import { watchConnection } from '@/platform/connection';

export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

watchConnection((online) => useConnection.setState({ online }));
