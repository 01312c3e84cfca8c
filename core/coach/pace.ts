import type { Profile } from '../exercises/profiles/types';
import type { PoseDemand } from '../pose/demand';
import type { Activity } from './activity';
import type { Sighting } from './sighting';
import type { CoachPhase } from './types';

const REST_MS = { moving: 130, holding: 260 };

/** Says how soon the coach needs its next frame. Each frame that it does without saves a run of the model. */
export class Pace {
  /** `body` is null unless the athlete and the joints that the exercise needs are seen. */
  after(
    body: Sighting | null,
    _t: number,
    phase: CoachPhase,
    _profile: Profile,
    activity: Activity,
  ): PoseDemand {
    return {
      restMs: activity.holding ? REST_MS.holding : REST_MS.moving,
      lookAround: phase === 'setup' && !(body && activity.inPosition),
    };
  }
}
