import { simulate } from './simulate';

test.each([1, 2])('the four invariants hold through the stories of seed %i', async (seed) => {
  const { violation, tally } = await simulate({ seed, storyCount: 6 });
  expect(violation).toBeNull();
  expect(tally['mornings solved in the app']).toBeGreaterThan(tally.mornings / 2);
  for (const what of ['mornings missed', 'payments', 'kills in mid-action', 'steps: travel']) {
    expect(tally[what]).toBeGreaterThan(0);
  }
});
