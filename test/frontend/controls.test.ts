// The controls that each platform draws in its own way.
import { verifySignInCode } from '@neeljyot/domain/contracts/auth';
import { fireEvent } from '@testing-library/react-native';
import { t } from 'i18next';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import * as the from '../memory-server/fixtures';
import { device, happen, launch, launchSignedIn, nativeViews, screen, tap, type } from './phone';

const isIos = Platform.OS === 'ios';

const sendFrom = (view: RegExp, event: string, nativeEvent: object) =>
  happen(() => fireEvent(nativeViews(view)[0], event, { nativeEvent }));

test('a code from an SMS fills every cell, and the token goes to the keychain', async () => {
  await launch('/sign-in');
  await type(t('auth.contact'), the.MOBILE);
  await tap(t('auth.sendCode'));
  await happen(() => fireEvent.changeText(screen.getAllByLabelText(t('auth.code'))[0], '047593'));
  await tap(t('auth.verify'));

  expect(JSON.parse(device.server.requestsTo(verifySignInCode)[0].body).code).toBe('047593');
  expect([...device.disk.keychain.values()]).toEqual([the.TOKEN]);
  expect([...device.disk.storage.values()].join()).not.toContain(the.TOKEN);
});

test('the system’s calendar sets the preferred day', async () => {
  const timestamp = new Date(2025, 4, 27, 12).getTime();
  await launchSignedIn(`/accounts/${the.CUSTOMER_NO}/requests/new`);
  await tap(`${t('requests.choose')}: ${t('common.requestType.extra_kitchen_point')}`);
  if (isIos) {
    await sendFrom(/DateTimePicker/, 'change', { timestamp });
  } else {
    await tap(t('requests.date.pick'));
    await happen(() => device.closeDateDialog({ action: 'dateSetAction', timestamp }));
  }
  expect(screen).toShow('27 May');
});

test('the system’s picker has a name and sets the segment. On iOS it starts folded', async () => {
  await launch('/connections/new');
  await type(t('connections.name'), the.connection.name);
  await type(t('connections.mobile'), the.MOBILE);
  await tap(t('common.continue'));
  if (isIos) {
    expect(nativeViews(/Picker/)).toHaveLength(0);
    await tap(t('connections.segment'));
  }
  expect(nativeViews(/Picker/)[0]).toHaveProp('accessibilityLabel', t('connections.segment'));

  const row = nativeViews(/Picker/)[0].props.items.findIndex(({ label }) => label === 'Industrial');
  if (isIos) await sendFrom(/Picker/, 'change', { newValue: 'industrial', newIndex: row });
  else await sendFrom(/Picker/, 'select', { position: row });
  expect(screen).toShow(t('connections.segmentHint.industrial'));
});

test('a field’s error is announced on iOS, and is a live region on Android', async () => {
  await launch('/quick-pay');
  await tap('Find my bill');

  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
  const announced = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  expect(announced).toEqual(isIos ? [expect.stringContaining('10')] : []);
});

test('the emergency sheet puts the keyboard away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launch('/sign-in');
  dismiss.mockClear();
  await tap(t('emergency.title'));
  expect(dismiss).toHaveBeenCalled();
});

test('the locator draws Google’s map', async () => {
  await launch('/cng');
  expect(nativeViews(/RNMaps\w*MapView/)).toHaveLength(1);
});
