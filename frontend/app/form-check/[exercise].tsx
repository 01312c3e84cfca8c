export { FormCheckScreen as default } from '@/features/form-check/FormCheckScreen';
