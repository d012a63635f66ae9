export const combine = {
  title: 'Combine',
  empty: {
    title: 'It takes two metrics',
    noMetrics: 'Create two metrics to see them on one chart and find out what goes together.',
    oneMetric: 'Create one more metric to see it beside {{name}} and find out what goes together.',
  },
  noneSelected: {
    title: 'Choose two metrics',
    message: 'Tap “Add metric” to put up to four on one chart.',
  },
  oneSelected: {
    title: 'Choose one more metric',
    message: 'Tap “Add metric” to compare {{name}} with another.',
  },
  addMetric: 'Add metric',
  removeMetric: 'Remove {{name}}',
  picker: {
    title: 'Choose 2 to 4 metrics',
    full: 'A chart holds four metrics. Untick one to choose another.',
  },
  operation: 'How to combine',
  operations: {
    overlay: 'Overlay',
    sum: 'Sum',
    difference: 'Difference',
    paramValue: 'A against B',
  },
  unavailable: {
    mismatch: 'Sum and difference need the same kind and unit. {{first}} and {{other}}.',
    kind: {
      number: '{{name}} is a number',
      duration: '{{name}} is a duration',
      boolean: '{{name}} is a yes or no',
      rating: '{{name}} is a rating',
      event: '{{name}} is an event',
    },
    unit: '{{name}} is in {{unit}}',
    noUnit: '{{name}} has no unit',
    tooManyMetrics: '“A against B” needs exactly two metrics.',
  },
  overlayTitle: '{{names}} and {{lastName}}',
  overlay: {
    title: '{{period}} average',
    axis: { left: '{{name}} · left axis', right: '{{name}} · right axis' },
    ownScales: 'Each metric has its own scale. Touch for values.',
    layerSummary: '{{name}}: {{summary}}',
  },
  dayPairs: {
    correlation: 'correlation over {{dayCount}}',
    count_one: 'day with both',
    count_other: 'days with both',
    noTrend: 'A trend needs {{count}} days with values that differ',
    summary: 'Scatter chart of {{dayCount}}. {{x}}: {{xRange}}. {{y}}: {{yRange}}.',
  },
  noSharedPeriod: {
    message: 'Nothing to pair up in this range',
    hint: 'Log these metrics on the same day, or choose a longer range.',
  },
  options: {
    grouping: 'Grouping',
    type: 'Chart type',
    reorder: { paramValue: 'Swap the axes', difference: 'Change the order' },
  },
  saved: {
    title: 'Saved charts',
    create: 'Save this chart',
    created: 'Added to saved charts',
    remove: 'Remove from saved charts',
    delete: 'Delete {{title}}',
    deleted: 'Saved chart deleted',
    options: {
      line: '{{period}} line chart · {{range}}',
      bar: '{{period}} bar chart · {{range}}',
      paramValue: 'Paired by day · {{range}}',
    },
  },
  patterns: {
    title: 'Patterns in your data',
    searching: 'Looking for patterns…',
    none: {
      title: 'No clear patterns yet',
      message:
        'Nothing in the last {{dayCount}} days stands out from chance. Keep logging: more days bring out subtler links.',
    },
    missingDays: {
      title_one: '{{count}} more day to go',
      title_other: '{{count}} more days to go',
      message: 'Patterns need {{dayCount}} full days on which you tracked the same two metrics.',
    },
    occurrenceTitle: {
      sameDay: '{{outcome}} on {{predictor}} days',
      nextDay: '{{outcome}} the day after {{predictor}}',
    },
    outcomeClause: {
      sum: { up: 'More {{name}}', down: 'Less {{name}}' },
      avg: { up: '{{name}} is higher', down: '{{name}} is lower' },
      occurrence: { up: '{{name}} is more likely', down: '{{name}} is less likely' },
    },
    amountTitle: {
      sameDay: '{{predictor}} goes with {{outcome}}',
      nextDay: '{{predictor}} goes with {{outcome}} the next day',
    },
    predictorPhrase: { sum: 'More {{name}}', avg: 'Higher {{name}}' },
    outcomePhrase: {
      sum: { up: 'more {{name}}', down: 'less {{name}}' },
      avg: { up: 'higher {{name}}', down: 'lower {{name}}' },
      occurrence: { up: 'a higher chance of {{name}}', down: 'a lower chance of {{name}}' },
    },
    caveat:
      'One goes with the other in your data. That doesn’t say why: something else may be behind both.',
    nextDayName: '{{name}} the next day',
    chartTitle: { amount: 'Average {{name}}', occurrence: 'Chance of {{name}}' },
    comparison: 'against {{low}}, over {{dayCount}}',
    groupSize: 'over {{dayCount}}',
    highGroup: { occurrence: '{{name}} days', amount: '{{name}} above {{threshold}}' },
    lowGroup: 'Other days',
    groupSummary: '{{label}}: {{value}} over {{dayCount}}',
    figures: {
      occurrence: '{{high}} against {{low}}, over {{dayCount}}',
      amount:
        '{{high}} when {{predictor}} is above {{threshold}}, otherwise {{low}}, over {{dayCount}}',
    },
  },
};
