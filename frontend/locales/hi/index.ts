import accounts from './accounts.json';
import auth from './auth.json';
import bills from './bills.json';
import cng from './cng.json';
import common from './common.json';
import complaints from './complaints.json';
import connections from './connections.json';
import consumption from './consumption.json';
import contacts from './contacts.json';
import emergency from './emergency.json';
import guests from './guests.json';
import history from './history.json';
import information from './information.json';
import payments from './payments.json';
import photos from './photos.json';
import readings from './readings.json';
import requests from './requests.json';
import savings from './savings.json';
import settings from './settings.json';
import updates from './updates.json';
import welcome from './welcome.json';

export const hi = {
  accounts,
  auth,
  bills,
  cng,
  common,
  complaints,
  connections,
  consumption,
  contacts,
  emergency,
  guests,
  history,
  information,
  payments,
  photos,
  readings,
  requests,
  savings,
  settings,
  updates,
  welcome,
};
