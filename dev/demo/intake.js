import { bodyOf } from '../testing/caller.js';
import { create } from '../testing/records.js';

const CONSENT = {
  title: 'Consent to treatment',
  answers: [
    { question: 'I consent to assessment and treatment', answer: true },
  ],
};

const physiotherapyIntake = (complaint, worseWith) => ({
  title: 'Physiotherapy intake',
  answers: [
    { question: 'What brings you in?', answer: complaint },
    { question: 'Pain today, from 0 to 10', answer: 5 },
    { question: 'What makes it worse?', answer: worseWith },
    { question: 'Have you had surgery in this area?', answer: false },
    {
      question: 'Current medication',
      answer: [{ Name: 'Naproxen', Dose: '220 mg as needed' }],
    },
    { question: 'Anything else we should know?', answer: null },
  ],
});

const SHOULDER = physiotherapyIntake(
  'My left shoulder hurts when I reach up, and my neck is stiff after a day at my desk.',
  ['Reaching overhead', 'Lying on that side'],
);

const KNEE = physiotherapyIntake(
  'Pain at the front of my right knee since I increased my running distance. It is worse going down stairs.',
  ['Stairs', 'Squatting', 'Sitting for a long time'],
);

const CHECK_IN = {
  title: 'Monthly check-in',
  answers: [
    {
      question: 'What would you like to work on next?',
      answer: 'I sleep better, but I still worry the night before a meeting.',
    },
    { question: 'Are the visits helping?', answer: true },
    {
      question: 'Over the last two weeks',
      answer: { 'Feeling on edge': 'Several days', 'Low mood': 'Not at all' },
    },
  ],
};

// Client, form, days ago, time, and who has reviewed it.
const SUBMISSIONS = [
  ['Maëlle', CONSENT, 36, '12:05', 'physio'],
  ['Maëlle', SHOULDER, 36, '12:20', 'physio'],
  ['Siobhán', CONSENT, 1, '17:45'],
  ['Ana Lucía', CHECK_IN, 0, '07:35'],
  ['Alexandria-Josephine', KNEE, 0, '08:10'],
];

export default async function seedIntake(demo) {
  for (const [firstName, form, daysAgo, clockTime, reviewer] of SUBMISSIONS) {
    const sentAt = Date.parse(demo.daysAgo(daysAgo, clockTime));
    await demo.at(Math.min(sentAt, demo.api.clock.now()), async () => {
      const { id } = await create(demo.platform, '/intake-forms', {
        clientId: demo.clientNamed(firstName).id,
        ...form,
      });
      if (reviewer) {
        await bodyOf(demo.members[reviewer].post(`/intake-forms/${id}/review`));
      }
    });
  }
}
