// The summary loads with this screen, so that Stop makes no request.
import '../summary/[workoutId]';

export { FormCheckScreen as default } from '@/features/form-check/FormCheckScreen';
