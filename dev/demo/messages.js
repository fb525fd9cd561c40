import { MINUTE_MS } from '@chicory/domain/dates';
import { readUpTo, sendMessage } from '../testing/messages.js';
import { deskPhoto, handout } from './attachments.js';

const CLIENT = 'client';

/** By the client's first name: when, who writes, what, and any attachment. */
async function conversations({ api, daysAgo }) {
  const minutesAgo = minutes => new Date(api.clock.now() - minutes * MINUTE_MS);
  const exercises = await handout('Neck and shoulder exercises', [
    'Chin tucks: hold for 5 seconds, 10 times, morning and evening.',
    'Shoulder blade squeezes: 3 sets of 12, with the green band.',
    'Doorway stretch: 30 seconds on each side.',
    'Stop if pain passes 4 out of 10 or spreads down the arm.',
  ]);
  const referral = await handout('Referral from Dr. Amin', [
    'Mechanical low back pain after lifting. No red flags.',
    'Please assess and treat, with a graded return to activity.',
  ]);

  return {
    Maëlle: [
      [
        daysAgo(3, '15:12'),
        'physio',
        'Hello Maëlle, here is the plan we went through. Twice a day is plenty.',
        exercises,
      ],
      [daysAgo(3, '18:40'), CLIENT, 'Thank you! I’ll start tonight.'],
      [
        daysAgo(1, '09:05'),
        'physio',
        'Could you send a photo of your desk before your next visit?',
      ],
      [
        minutesAgo(26),
        CLIENT,
        'Here it is. I put the screen on two books.',
        await deskPhoto(),
      ],
      [minutesAgo(24), CLIENT, 'Less stiff by lunchtime already.'],
    ],
    Grace: [
      [
        daysAgo(2, '10:20'),
        'frontdesk',
        'Hello Grace, your insurer is asking for the referral. Do you have a copy?',
      ],
      [minutesAgo(95), CLIENT, '', referral],
    ],
    Tariq: [
      [
        daysAgo(1, '13:02'),
        CLIENT,
        'I have an exam on campus next week. Could we meet by video instead?',
      ],
      [
        daysAgo(1, '14:30'),
        'counsellor',
        'Of course. Same time, and I’ll send the link here. Good luck with it.',
      ],
    ],
    Siobhán: [
      [
        daysAgo(4, '16:45'),
        'owner',
        'How did your back feel after the longer walk?',
      ],
      [
        daysAgo(1, '19:18'),
        CLIENT,
        'A bit achy that evening but fine by morning. Is it all right to try the stairs at the ravine?',
      ],
    ],
    Rosa: [
      [
        minutesAgo(180),
        CLIENT,
        'I kept the sleep diary all week. Should I bring it on paper?',
      ],
    ],
    'Alexandria-Josephine': [
      [daysAgo(9, '11:10'), CLIENT, 'Is there parking near the clinic?'],
      [
        daysAgo(9, '11:24'),
        'frontdesk',
        'Yes, four free spaces behind the building. The ramp is on that side too.',
      ],
    ],
  };
}

export default async function seedMessages(demo) {
  const { members, platform } = demo;
  const senders = { ...members, [CLIENT]: platform };

  for (const [firstName, lines] of Object.entries(await conversations(demo))) {
    const client = demo.clientNamed(firstName);
    const team = Object.values(members).filter(
      ({ id, role }) =>
        role !== 'practitioner' || id === client.primaryPractitionerId,
    );
    let previous;
    for (const [when, sender, body, ...files] of lines) {
      await demo.at(when, async () => {
        const message = await sendMessage(senders[sender], client, body, files);
        // Whatever has had an answer has been read.
        if (previous && previous.senderType !== message.senderType) {
          const readers = sender === CLIENT ? [platform] : team;
          await Promise.all(readers.map(reader => readUpTo(reader, previous)));
        }
        previous = message;
      });
    }
  }
}
