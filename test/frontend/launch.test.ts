import { SECOND } from '@neeljyot/domain/dates';

import { kill, launch, launchSignedIn, letTimePass, screen } from './phone';

const headings = () => screen.queryAllByText('Your accounts', { includeHiddenElements: true });

test('a later launch draws the saved dues first, and Home then takes their place', async () => {
  await launchSignedIn();
  await kill();

  const frames = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementationOnce(() => 0);
  await launch();
  expect(headings()).toHaveLength(1);
  expect(screen.queryAllByRole('button')).toEqual([]);

  const [[drawFrame]] = frames.mock.calls;
  drawFrame(0);
  await letTimePass(SECOND);
  expect(headings()).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Pay ₹/ })).toBeEnabled();
});
