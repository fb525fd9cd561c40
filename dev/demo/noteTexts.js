const list = (...items) => `<ul><li>${items.join('</li><li>')}</li></ul>`;

// A course of care is its notes in order, and a note is its sections' texts.

const KNEE = [
  [
    'Pain at the front of the right knee for five weeks, since adding hill runs. <b>6/10 going down stairs</b>. No locking or giving way.',
    list(
      'Flexion 128°, extension full',
      'Knee drifts inward on a single-leg squat',
      'Hip abduction 4-/5 on the right',
    ),
    'Patellofemoral pain after a quick rise in training, with weak hip abductors.',
    `<p>No hills for now. Daily:</p>${list('Side-lying leg raise, 3 × 12', 'Wall sit to 45°, 3 × 30 s')}`,
  ],
  [
    'Stairs are easier, now <b>3/10</b>. Did the exercises five days of seven. Aches after a long drive.',
    list('Flexion 135°', 'Eight step-downs before pain', 'Hip abduction 4/5'),
    'Settling as expected. Control fades with fatigue.',
    'Add split squats, 3 × 8. Start walk-run intervals on the flat, every other day.',
  ],
  [
    'Ran 4 km twice this week with no pain during or after. <i>“It feels like my own knee again.”</i>',
    list('Twenty step-downs, pain-free', 'Hop distance 94% of the left'),
    'Close to the goal of a pain-free 5 km.',
    'Raise distance by a tenth each week. Keep strength work twice a week.',
  ],
];

const BACK = [
  [
    'Low back pain for ten days after lifting boxes. <b>7/10 in the morning</b>, eased by walking. No leg symptoms, and no bladder or bowel change.',
    list(
      'Bends to mid-thigh, guarded',
      'Straight leg raise 75° on both sides',
      'Strength and reflexes normal',
    ),
    'Acute mechanical low back pain. <b>No red flags.</b>',
    `<p>Explained the good outlook. At home:</p>${list('Walk 10 minutes, three times a day', 'Press-ups, 10 every two hours')}`,
  ],
  [
    'Sleeping through the night. Can sit for 40 minutes. Worst pain <b>4/10</b>.',
    list('Bends to mid-shin', 'Mild tenderness at L4–5 on the left'),
    'Improving. Still wary of bending.',
    'Practised the hip hinge. Add bridges and bird-dog, 2 × 10 daily.',
  ],
  [
    'Back to full days, and gardened on the weekend with only mild stiffness.',
    list('Full range, pain-free', 'Lifts 12 kg from the floor with good form'),
    'Function restored. Working on confidence under load.',
    'Add loaded carries. Went over what to do in a flare-up.',
  ],
];

const SHOULDER = [
  [
    'Left shoulder pain on reaching overhead for two months. Wakes when lying on that side.',
    list(
      'Abduction 130°, painful from 80°',
      'External rotation 4/5, with pain',
      'Neck screen clear',
    ),
    'Rotator cuff related shoulder pain, moderately irritable.',
    'Isometric external rotation, 5 × 20 s daily. Pillow under the arm at night.',
  ],
  [
    'Woke only once this week. Reaches the top shelf with <b>2/10</b> pain.',
    list('Abduction 165°', 'External rotation 4+/5'),
    'Responding well to loading.',
    'Move to band rotations and wall slides, 3 × 10 every other day.',
  ],
];

/** By the client's first name. Their forms and messages tell the same story. */
export const PHYSIO_COURSES = {
  'Alexandria-Josephine': KNEE,
  Farah: SHOULDER,
  Grace: BACK,
  Isaac: KNEE,
  Łukasz: KNEE,
  Mael: BACK,
  Maëlle: SHOULDER,
  Noah: KNEE,
  Siobhán: BACK,
  Walter: SHOULDER,
};

export const MASSAGE_COURSE = [
  [
    'Tight neck and upper back after a week of deadlines. Two mild headaches.',
    list(
      'Upper trapezius tight on both sides',
      'Right rotation 60° before treatment, 75° after',
    ),
    'Postural tension, eased by moderate pressure.',
    'Heat and neck stretches each evening. Stand up hourly at work.',
  ],
];

export const COUNSELLING_COURSE = [
  [
    'Describes worry about work on most days, and takes over an hour to fall asleep. Engaged and reflective. We mapped the cycle of worry and checking.',
    'Moderate anxiety, <b>GAD-7 of 13</b>. Denies thoughts of self-harm.',
    list('Keep a worry log', 'No work email after 20:00'),
  ],
  [
    'Kept the log on five days. Noticed that most worries begin <i>“what if they think…”</i>. We tested one prediction against what happened.',
    'Growing distance from anxious thoughts. Sleep a little better. No risk concerns.',
    list('Send one report without rereading it', 'Paced breathing at bedtime'),
  ],
  [
    'Spoke up in a team meeting and did not seek reassurance afterwards. Asleep within 30 minutes on most nights.',
    'Steady gains, <b>GAD-7 of 7</b>. No risk concerns.',
    'Continue one experiment a week. Begin a plan for setbacks next session.',
  ],
];
