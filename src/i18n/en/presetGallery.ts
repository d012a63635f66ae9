export const presetGallery = {
  title: 'Presets',
  search: 'Search presets',
  category: 'Category',
  added: 'Added',
  description: {
    kind: {
      number: 'Number',
      duration: 'Duration',
      boolean: 'Yes or no',
      rating: 'Rating 1–5',
      event: 'Event',
    },
    withUnit: '{{kind}} · {{unit}}',
    withValue2: '{{kind}} and {{value2Name}}',
    twoNumbers: 'Two values · {{units}}',
    dailyHabit: 'Yes or no · every day',
    habitToQuit: 'Habit to quit',
  },
  noResults: {
    title: 'No presets found',
    message: 'Track it with a metric of your own.',
    categoryMessage: 'Another category has a match.',
    create: 'Create “{{name}}”',
    searchAll: 'Search all categories',
  },
};
