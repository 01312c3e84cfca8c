// The summary loads with this screen, so that Stop makes no request.
import '../summary/[workoutId]';

export { PlayerScreen as default } from '@/features/player/PlayerScreen';
