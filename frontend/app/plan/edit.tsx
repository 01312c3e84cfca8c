export { PlanFormScreen as default } from '@/features/plans/form/PlanFormScreen';
