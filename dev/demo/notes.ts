import type { SeededRandom } from './random';

export const NOTES = {
  water: [
    'With lemon',
    'Refilled the big bottle',
    'Sparkling',
    'Herbal tea',
    'Thirsty after the stairs',
  ],
  highMood: [
    'Long walk by the river',
    'Dinner with old friends',
    'Finished the project a day early',
    'Sun on the balcony and a good book',
    'Crêpes at the café on the corner',
    'Nothing special happened, and that was the nice part. Cooked, called home, and was in bed with a book by ten.',
  ],
  lowMood: [
    'Too many meetings',
    'Headache all afternoon',
    'Grey and tired',
    'Missed the train twice',
  ],
  longSleep: ['Woke before the alarm', 'Window open, slept right through', 'No phone after ten'],
  shortSleep: ['Took ages to fall asleep', 'Awake at three', 'Late espresso, never again'],
  meditation: ['Ten minutes, counting breaths', 'Body scan', 'Restless, but stayed with it'],
  running: [
    'Easy loop round the park',
    'Intervals, 6 × 400 m',
    'Along the canal',
    'Heavy legs',
    'Rain the whole way',
  ],
  steps: ['Walked to work', 'Took the long way home', 'Museum day'],
  weight: ['Before breakfast', 'After a salty dinner'],
  bloodPressure: ['Left arm, seated', 'After five minutes of rest', 'At the pharmacy'],
  coffee: ['Flat white', 'Double espresso', 'New beans from the market', 'Café au lait'],
  groceries: ['Market and bakery', 'Weekly shop', 'Fruit, oats, milk', 'Guests for dinner'],
  eatingOut: [
    'Ramen',
    'Lunch with the team',
    'Pizza to take away',
    'Brunch',
    'Tapas after the film',
  ],
  plants: ['Balcony only', 'Added fertilizer', 'The monstera has a new leaf', 'Basil was wilting'],
  reading: ['On the train', 'Could not put it down', 'Started a new novel'],
};

export function generateNote(
  random: SeededRandom,
  probability: number,
  notes: readonly string[],
): string | undefined {
  return random.nextBoolean(probability) ? random.nextElement(notes) : undefined;
}
