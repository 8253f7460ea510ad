import { test } from 'vitest';
import { createSampleAccountIfMissing, SAMPLE_CREDENTIALS } from '../../dev/sample/sampleAccount';
import { expect } from './support/expect';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const { openSignedOut, getServer } = setUpBrowserTests();

test('the sample login opens a two-week streak, also after a second start', async () => {
  await createSampleAccountIfMissing(getServer());
  await createSampleAccountIfMissing(getServer());
  const { phone } = await openSignedOut({ startTime: null });
  await phone.signIn(SAMPLE_CREDENTIALS);
  // The streak includes today once breakfast time has passed.
  await expect(phone.getButton(/1[45].*streak|streak.*1[45]/i)).toBeVisible();
});
