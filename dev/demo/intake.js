import { addDays } from '@chicory/domain/dates';
import { bodyOf } from '../testing/caller.js';
import { create } from '../testing/records.js';

const PHYSIOTHERAPY = [
  {
    question: 'What brings you in?',
    answer:
      'Pain at the front of my right knee since I increased my running distance. It is worse going down stairs.',
  },
  { question: 'Pain today, from 0 to 10', answer: 5 },
  {
    question: 'What makes it worse?',
    answer: ['Stairs', 'Squatting', 'Sitting for a long time'],
  },
  { question: 'Have you had surgery in this area?', answer: false },
  {
    question: 'Current medication',
    answer: [{ Name: 'Naproxen', Dose: '220 mg as needed' }],
  },
  { question: 'Anything else we should know?', answer: null },
];

const COUNSELLING = [
  {
    question: 'What would you like support with?',
    answer: 'Trouble sleeping and constant worry since changing jobs.',
  },
  { question: 'Have you seen a counsellor before?', answer: true },
  {
    question: 'Over the last two weeks',
    answer: { 'Feeling on edge': 'Most days', 'Low mood': 'Several days' },
  },
];

export default async function seedIntake({
  platform,
  clients,
  members,
  at,
  time,
  today,
}) {
  const submit = (client, title, answers) =>
    create(platform, '/intake-forms', { clientId: client.id, title, answers });

  await at(time.toInstant(addDays(today, -1), '16:40'), async () => {
    const consent = await submit(clients[0], 'Consent to treatment', [
      { question: 'I consent to assessment and treatment', answer: true },
    ]);
    await bodyOf(members.physio.post(`/intake-forms/${consent.id}/review`));
  });
  await submit(clients[0], 'Physiotherapy intake', PHYSIOTHERAPY);
  await submit(clients[2], 'Counselling intake', COUNSELLING);
  await submit(clients[4], 'Physiotherapy intake', PHYSIOTHERAPY);
}
