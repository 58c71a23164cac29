import * as accounts from '@neeljyot/domain/contracts/accounts';
import * as auth from '@neeljyot/domain/contracts/auth';
import * as bills from '@neeljyot/domain/contracts/bills';
import * as cng from '@neeljyot/domain/contracts/cng';
import * as complaints from '@neeljyot/domain/contracts/complaints';
import * as connections from '@neeljyot/domain/contracts/connections';
import * as consumption from '@neeljyot/domain/contracts/consumption';
import * as content from '@neeljyot/domain/contracts/content';
import * as guests from '@neeljyot/domain/contracts/guests';
import * as payments from '@neeljyot/domain/contracts/payments';
import * as people from '@neeljyot/domain/contracts/people';
import * as photos from '@neeljyot/domain/contracts/photos';
import * as readings from '@neeljyot/domain/contracts/readings';
import * as requests from '@neeljyot/domain/contracts/requests';
import type { Contract, ResponseOf } from '@neeljyot/domain/contracts/route';
import * as updates from '@neeljyot/domain/contracts/updates';

import * as the from './fixtures';

const json = <C extends Contract>(contract: C, answer: NoInfer<ResponseOf<C>>) => ({
  contract,
  body: () => JSON.stringify(contract.response?.encode(answer)),
});
const file = (contract: Contract, bytes: Uint8Array) => ({ contract, body: () => bytes });

const DONE = { ok: true } as const;

/** Every route that the app calls, and its one answer. */
export const answersWith = (payment: payments.Payment) => [
  json(auth.requestSignInCode, DONE),
  json(auth.verifySignInCode, { token: the.TOKEN, user: the.user, isNew: false }),
  json(auth.signOut, DONE),
  json(auth.getMe, the.user),
  json(auth.setLanguage, the.user),

  json(accounts.listAccounts, [the.account]),
  json(accounts.requestLinkCode, DONE),
  json(accounts.verifyLinkCode, the.account),
  json(bills.listBills, [the.bill]),
  json(bills.getBill, the.bill),
  file(bills.getBillPdf, the.PDF),
  file(bills.getStatement, the.PDF),
  json(consumption.listConsumption, [the.period]),

  json(payments.startPayment, { id: payment.id, redirectUrl: the.PAYMENT_PAGE }),
  json(payments.getPayment, payment),
  file(payments.getReceiptPdf, the.PDF),
  json(payments.listPayments, [payment]),
  json(payments.lookUpDues, {
    maskedName: payment.accountName,
    amountDue: the.bill.due,
    billId: the.bill.id,
    paymentPending: false,
  }),

  json(readings.getMeter, the.meter),
  json(readings.estimateReading, { ...the.bill, isHigh: false, suggestion: null }),
  json(readings.submitReading, {
    id: the.bill.id,
    customerNo: the.CUSTOMER_NO,
    value: the.bill.closeReading,
    photoUri: null,
    submittedAt: the.NOW,
    billId: the.bill.id,
  }),
  json(photos.uploadPhoto, { id: the.PHOTO_ID }),
  file(photos.getPhoto, the.JPEG),

  json(requests.listFees, [the.request, { ...the.request, type: 'extra_kitchen_point' }]),
  json(requests.listRequests, [the.request]),
  json(requests.createRequest, the.request),
  json(requests.changeRequestDate, the.request),
  json(requests.cancelRequest, the.request),
  json(complaints.listComplaints, [the.complaint]),
  json(complaints.createComplaint, the.complaint),
  json(connections.applyForConnection, the.connection),
  json(connections.trackConnection, the.connection),
  json(updates.listUpdates, [the.update]),
  json(updates.listUnreadUpdates, []),
  json(updates.markUpdatesRead, DONE),

  json(guests.listGuests, [the.guest]),
  json(guests.inviteGuest, the.guest),
  json(guests.moveInvite, { id: the.guest.id, status: 'revoked' }),
  json(guests.listInvitations, []),
  json(people.getContacts, { mobile: the.MOBILE, email: 'ramesh@example.org' }),
  json(people.requestContactCode, DONE),
  json(people.verifyContactCode, DONE),
  json(people.unlinkAccount, DONE),
  json(people.requestDeletion, DONE),

  json(content.listRates, the.rates),
  json(content.listNews, [the.article]),
  json(content.listFaqs, [the.article]),
  json(content.listSafetyTips, [the.article]),
  json(content.listEmergencyContacts, [the.emergencyContact]),
  json(cng.listStations, [the.station]),
  json(cng.getRoads, { attribution: '', roads: [] }),
];
