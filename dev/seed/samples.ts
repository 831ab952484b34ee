export const TEST_LOGINS = [
  { email: 'moderator@example.com', displayName: 'Helen', isModerator: true },
  { email: 'marta@example.com', displayName: 'Marta' },
  { email: 'theo@example.com', displayName: 'Theo' },
  { email: 'priya@example.com', displayName: 'Priya' },
  { email: 'jonas@example.com', displayName: 'Jonas' },
] as const;

export type SampleAuthor = (typeof TEST_LOGINS)[number]['displayName'];

export type SampleThread = {
  author: SampleAuthor;
  title: string;
  body: string;
  replies: { author: SampleAuthor; body: string; reportedBy?: SampleAuthor }[];
};

/** Oldest first. */
export const SAMPLE_THREADS: SampleThread[] = [
  {
    author: 'Helen',
    title: 'New here? Tell us what you play',
    body: 'Welcome! When you ask about a reed, mention your instrument, mouthpiece and strength, and you will get far better answers.\n\nI teach clarinet and play second in a town orchestra.',
    replies: [
      {
        author: 'Jonas',
        body: 'Bassoon, back after twelve years away. I had forgotten how much of it is woodwork.',
      },
      {
        author: 'Theo',
        body: 'Tenor in a big band. Also, I am selling a road bike, barely used, if anyone is near Leeds.',
        reportedBy: 'Priya',
      },
    ],
  },
  {
    author: 'Priya',
    title: 'Oboe reeds closing up after twenty minutes',
    body: 'My last three started beautifully, then the opening collapsed halfway through rehearsal and everything went sharp. Same cane and shape as always. Am I scraping too much from the back?',
    replies: [
      {
        author: 'Jonas',
        body: 'Has the heating just come on where you rehearse? Mine change every autumn. Try warm water for the soak before you blame the knife.',
      },
      {
        author: 'Priya',
        body: 'It has! I also left more spine in the next two, and both lasted a whole evening.',
      },
    ],
  },
  {
    author: 'Theo',
    title: 'Is a synthetic reed worth it for outdoor gigs?',
    body: 'I play a Java 2.5 on an Otto Link 7. Between sets it dries out and the tip goes wavy. Would a synthetic one cope better, and should I buy the same strength?',
    replies: [
      {
        author: 'Marta',
        body: 'I keep one for pit work, where the bass clarinet sits untouched for half an hour. A quarter strength softer than my cane felt right.',
      },
    ],
  },
  {
    author: 'Marta',
    title: 'Only three good reeds in a box of ten',
    body: 'V12 3.5 on a B40. Three play well, four are stuffy and the rest squeak. Is that just how it goes, or can the stuffy ones be rescued?',
    replies: [
      {
        author: 'Helen',
        body: 'Give them a week before you judge. Five minutes a day, nothing high or loud, and let them dry on something flat. My day-one favourites are rarely the ones I perform on.',
      },
      {
        author: 'Theo',
        body: 'Check that the backs are flat. A few light strokes on fine sandpaper, keeping the tip off the paper, saves about half of mine.',
      },
      {
        author: 'Marta',
        body: 'Number 7 has gone from two stars to four. Thank you both.',
      },
    ],
  },
  {
    author: 'Jonas',
    title: 'How do you keep mould out of a reed case?',
    body: 'Black specks have appeared on two reeds since I moved to an airtight case. Do you dry yours before putting them away, or use a case with air holes?',
    replies: [],
  },
];
