export const entries = {
  add: 'Add entry',
  addToDay: 'Add an entry to {{day}}',
  addToThisDay: 'Add an entry to this day',
  dayAverage: '{{amount}} on average',
  emptyDay: 'Nothing logged on this day',
  emptyTitle: 'No entries yet',
};
