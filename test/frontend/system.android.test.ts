import { createComplaint } from '@neeljyot/domain/contracts/complaints';
import { uploadPhoto } from '@neeljyot/domain/contracts/photos';
import { loadLanguages, t } from 'i18next';

import * as the from '../memory-server/fixtures';
import {
  device,
  happen,
  kill,
  launch,
  launchSignedIn,
  pressBack,
  screen,
  tap,
  type,
} from './phone';
import { moveApp } from './phone/system-events';

const COMPLAINT = `/complaints/new?customerNo=${the.CUSTOMER_NO}&category=meter`;
const ACCOUNT = `/accounts/${the.CUSTOMER_NO}`;

const sentComplaint = () => JSON.parse(device.server.requestsTo(createComplaint)[0].body);

describe('the camera', () => {
  test('when it is denied the photo is skipped, and the form still goes', async () => {
    device.camera = 'denied';
    await launchSignedIn(COMPLAINT);
    await type(t('complaints.text'), 'It ticks');
    await tap('Take photo');
    expect(screen).toShow('we have skipped the photo');

    await tap(t('complaints.send'));
    expect(sentComplaint().text).toBe('It ticks');
    expect(sentComplaint()).not.toHaveProperty('photoId');
  });

  test('when it is denied a high reading takes its photo from the gallery', async () => {
    device.camera = 'blocked';
    await launchSignedIn(`${ACCOUNT}/reading`);
    await type(t('readings.field'), '1900');
    await tap(t('common.continue'));
    await tap('Take photo');
    expect(screen).toShow('Open settings');

    await tap('Choose photo');
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('when Android ends the app behind it, the words and the photo come back', async () => {
    device.isKilledBehindCamera = true;
    await launchSignedIn(COMPLAINT);
    await type(t('complaints.text'), 'It ticks');
    await tap('Take photo');
    await kill();

    await launch(COMPLAINT);
    await tap(t('complaints.send'));
    expect(sentComplaint()).toMatchObject({ text: 'It ticks', photoId: the.PHOTO_ID });
    expect(device.server.requestsTo(uploadPhoto)).toMatchObject([
      { body: the.JPEG, headers: { 'content-type': 'application/octet-stream' } },
    ]);
    expect([...device.disk.files.keys()].join()).not.toContain('/cache/');
  });
});

describe('location', () => {
  const leaveAndReturn = async () => {
    await happen(() => moveApp('background'));
    await happen(() => moveApp('active'));
  };

  test('when it is denied a city stands in, and the prompt does not come back', async () => {
    device.location = 'denied';
    await launch('/cng?view=nearby');
    await leaveAndReturn();
    expect(device.permissionPrompts).toBe(1);
    expect(screen).toShow(t('cng.locating.denied'));

    await tap(t('cng.place.choose'));
    await tap(/Ahmedabad/);
    expect(screen).toShow(the.station.name);
    expect(screen).toShow(t('cng.nearestFirst'));
  });

  test('when it is allowed in the phone’s settings, the list appears on return', async () => {
    device.location = 'blocked';
    await launch('/cng?view=nearby');
    expect(screen).toShow(t('cng.locating.settings'));

    device.location = 'granted';
    await leaveAndReturn();
    expect(screen).toShow(t('cng.nearestFirst'));
  });
});

describe('the back button', () => {
  test('closes the emergency sheet, then goes back a step, then leaves the screen', async () => {
    await launch();
    await tap(/Quick Pay/);
    await type('Customer number', the.CUSTOMER_NO);
    await tap('Find my bill');
    await tap(t('emergency.title'));
    expect(screen).toShow('112');

    await pressBack();
    expect(screen).toShow('R**** P****');
    await pressBack();
    expect(screen.getByLabelText('Customer number')).toHaveDisplayValue(the.CUSTOMER_NO);
    await pressBack();
    expect(screen).toShow('Without signing in');
  });

  test('closes a sheet that was opened before the step behind it arrived', async () => {
    await launch(`/quick-pay?customerNo=${the.CUSTOMER_NO}`);
    await tap('Find my bill', t('emergency.title'));
    await pressBack();
    expect(screen).toShow('R**** P****');
  });

  test('answers a question with no', async () => {
    await launchSignedIn('/settings');
    await tap(/Sign out/);
    expect(screen).toShow(t('auth.signOutQuestion'));

    await pressBack();
    expect(screen).not.toShow(t('auth.signOutQuestion'));
    expect(device.disk.keychain.get('session')).toBe(the.TOKEN);
  });
});

describe('counts, on an engine without Intl.PluralRules', () => {
  test.each([
    ['en', ['₹5 due on 0 accounts', '₹5 due on 1 account', '₹5 due on 2 accounts']],
    ['gu', ['0 ખાતામાં ₹5 બાકી', '1 ખાતામાં ₹5 બાકી', '2 ખાતાંમાં ₹5 બાકી']],
    ['hi', ['0 खाते पर ₹5 बकाया', '1 खाते पर ₹5 बकाया', '2 खातों पर ₹5 बकाया']],
  ])('%s', async (lng, expected) => {
    await launch();
    await loadLanguages(lng);
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
    expect([0, 1, 2].map((count) => t('accounts.totalDue', { lng, count, amount: '₹5' }))).toEqual(
      expected,
    );
  });
});
