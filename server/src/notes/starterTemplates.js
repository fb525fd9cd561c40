/** What a new practice starts with, so that its first note needs no setting up. */
export const STARTER_TEMPLATES = [
  {
    name: 'SOAP note',
    sections: [
      {
        title: 'Subjective',
        hint: 'What the client reports: symptoms, history and changes',
      },
      { title: 'Objective', hint: 'What you observed, examined and measured' },
      {
        title: 'Assessment',
        hint: 'Your clinical impression, and progress so far',
      },
      { title: 'Plan', hint: 'Treatment, home care and the next visit' },
    ],
  },
  {
    name: 'Initial assessment',
    sections: [
      {
        title: 'Presenting concern',
        hint: 'Why the client came, in their words',
      },
      {
        title: 'History',
        hint: 'Onset, health history, medications and earlier care',
      },
      { title: 'Findings', hint: 'What you observed, examined and measured' },
      { title: 'Impression', hint: 'Your working assessment' },
      {
        title: 'Goals and plan',
        hint: 'Agreed goals, treatment and how often',
      },
    ],
  },
  {
    name: 'Counselling session',
    sections: [
      { title: 'Data', hint: 'Themes, presentation and interventions' },
      { title: 'Assessment', hint: 'Response, progress and any risk' },
      { title: 'Plan', hint: 'Practice between sessions, and the next focus' },
    ],
  },
  {
    name: 'Brief note',
    sections: [
      {
        title: 'Note',
        hint: 'A phone call, a letter or anything else for the record',
      },
    ],
  },
];
