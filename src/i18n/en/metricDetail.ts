export const metricDetail = {
  options: 'More options',
  emptyMessage: 'Add your first entry. Streaks, statistics and charts will grow from there.',
  emptyLimitMessage:
    'Add one only when there is something to count. Your streak grows as long as you stay within your goal.',
  archivedNotice: 'This metric is archived. Restore it to add entries.',
  restore: 'Restore metric',
  deleted: {
    screenTitle: 'Metric',
    title: 'This metric was deleted',
    message: 'Its entries and charts went with it.',
    action: 'Go back',
  },
  summary: {
    notYet: 'Not yet',
    lastEntry: 'Last entry',
    openHint: 'Opens the latest entries',
    lastValue: 'Last entry: {{value}}',
    average: 'on average {{period}}',
  },
  streak: {
    current: {
      label: 'Current streak',
      explanation: 'How many {{periods}} in a row {{condition}}, up to now.',
    },
    longest: {
      label: 'Longest streak',
      explanation: 'The most {{periods}} in a row that {{condition}}.',
    },
    shortest: {
      label: 'Shortest streak',
      explanation: 'The shortest run of {{periods}} that {{condition}}.',
    },
    goalCondition: 'met your goal',
    entryCondition: 'had an entry',
    longestRuns: 'Longest runs',
    noRuns: 'No streak yet. Your runs will be listed here.',
  },
  frequency: {
    label: 'Frequency',
    explanation: 'How often you log: {{entries}} over {{trackedDays}} of tracking in this range.',
  },
  probability: {
    label: 'Probability',
    explanation: 'The share of days in this range with an entry: {{activeDays}} of {{days}}.',
    yesExplanation: 'The share of days in this range with a Yes: {{activeDays}} of {{days}}.',
  },
  statistics: {
    activeDays: {
      label: 'Days logged',
      explanation: 'The number of days in this range with at least one entry.',
    },
    yesDays: {
      label: 'Yes days',
      explanation: 'The number of days in this range with at least one Yes.',
    },
    total: { label: 'Total', explanation: 'All entries in this range added up.' },
    average: {
      label: 'Average entry',
      explanation: 'The entries in this range added up and divided by their number.',
    },
    minimum: { label: 'Minimum', explanation: 'The lowest single entry in this range.' },
    maximum: { label: 'Maximum', explanation: 'The highest single entry in this range.' },
    yesCount: { label: 'Total Yes', explanation: 'How often you answered Yes in this range.' },
    noCount: { label: 'Total No', explanation: 'How often you answered No in this range.' },
    yesRate: {
      label: 'Yes rate',
      explanation: 'The share of your answers in this range that were Yes.',
    },
    timeSinceLast: {
      label: 'Since last',
      explanation: 'The time that has passed since your latest entry, whatever the range.',
    },
    intervalAverage: {
      label: 'Average gap',
      explanation:
        'The average time from one entry to the next, once this range has two entries or more.',
    },
    intervalMinimum: {
      label: 'Shortest gap',
      explanation:
        'The shortest time from one entry to the next, once this range has two entries or more.',
    },
    intervalMaximum: {
      label: 'Longest gap',
      explanation:
        'The longest time from one entry to the next, once this range has two entries or more.',
    },
  },
  justNow: 'Just now',
  noValueLabel: 'not enough entries',
  explanationHint: 'Explains this figure',
};
