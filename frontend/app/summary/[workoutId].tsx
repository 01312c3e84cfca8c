export { SummaryScreen as default } from '@/features/form-check/summary/SummaryScreen';
