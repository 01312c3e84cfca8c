// What real footage does to the pose model, acted out on the synthetic body.
import { describe, expect, it } from 'vitest';
import { cameraFor } from '../body/camera';
import { film, filmSet } from '../body/film';
import { motionOf } from '../body/motions';
import { inclinePushUpOn } from '../body/motions/support';
import { footOn } from '../body/posture';
import { reps, rest } from '../body/scenes';
import { Joint } from '../pose/joints';
import { coached, said } from './testing';

const FEET = [Joint.leftAnkle, Joint.rightAnkle];
const HANDS = [Joint.leftWrist, Joint.rightWrist];

/** From `fromMs` on, the model is unsure of these joints and puts them anywhere. */
const hiding = (frames, joints, fromMs = 0) =>
  frames.map((frame) => ({
    ...frame,
    landmarks: frame.landmarks.map((point, joint) =>
      frame.t >= fromMs && joints.includes(joint) ? [0.1, 0.9, 0, 0.2] : point,
    ),
  }));

const threeOf = (motion, yawDeg) =>
  film([rest(motion, 1), reps(motion, 3), rest(motion, 1, 3)], cameraFor(motion, { yawDeg }), { fps: 15 });

describe.each([0, 50, 90, 180])('from %i°', (yawDeg) => {
  const filmed = (exerciseId, form) => filmSet(exerciseId, { amount: 3, fps: 15, form, camera: { yawDeg } });

  it('counts pull-ups without the hands, and does not judge the chin', () => {
    const set = coached(hiding(filmed('pull-up'), HANDS), { exerciseId: 'pull-up' });
    expect(set).toMatchObject({ reps: 3, formScore: 100 });
    expect(set.notJudged).toContain('chin-under-bar');
  });

  it('goes on counting squats when the feet are lost after the start', () => {
    const exerciseId = 'squat';
    const count = (form) => coached(hiding(filmed(exerciseId, form), FEET, 1500), { exerciseId }).reps;
    expect([count({}), count({ bottomDeg: 130 })]).toEqual([3, 0]);
  });

  it('counts push-ups on a waist-high bar', () => {
    expect(coached(threeOf(inclinePushUpOn(1, 0.3), yawDeg), { exerciseId: 'push-up' }).reps).toBe(3);
  });
});

it('counts lunges that end on one leg, with the other knee driven up', () => {
  const lunge = motionOf('lunge', 'reverse');
  const posture = (moment) => {
    const { legs, ...upper } = lunge.posture({ ...moment, lead: 1 });
    const lift = Math.max(0, 1 - 3 * moment.travel) * 0.45;
    const rear = legs[0].ankle[2] < legs[1].ankle[2] ? 0 : 1;
    const [x, , z] = legs[rear].ankle;
    return { ...upper, legs: lift > 0 ? legs.with(rear, footOn([x, lift, z])) : legs };
  };
  expect(coached(threeOf({ ...lunge, posture }, 70), { exerciseId: 'lunge' }).reps).toBe(3);
});

it('takes no single misread frame at the bottom for half a rep', () => {
  const frames = filmSet('squat', { amount: 1, fps: 15, secondsEach: 4 });
  const halfwayUp = frames[42];
  const slipped = frames.map((frame, i) => (i === 60 ? { ...halfwayUp, t: frame.t } : frame));
  expect(said(coached(slipped, { exerciseId: 'squat' }))).toEqual(['go', 'count 1']);
});

it.each([0, 12, 25])('judges the hips of a plank alike with the knees read %i° bent', (kneesBentDeg) => {
  const seconds = (sagDeg) => {
    const filmed = (form) => filmSet('plank', { amount: 4, fps: 10, form, camera: { yawDeg: 90 } });
    const soft = filmed({ sagDeg, kneesBentDeg });
    const frames = filmed({ sagDeg }).map((frame, i) => ({ ...frame, world: soft[i].world }));
    return coached(frames, { exerciseId: 'plank' }).holdSeconds;
  };
  expect([seconds(-24), seconds(-34), seconds(12), seconds(19)]).toEqual([4, 0, 4, 0]);
});
