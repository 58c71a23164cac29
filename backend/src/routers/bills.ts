import { getBill, getBillPdf, getStatement, listBills } from '@neeljyot/domain/contracts/bills';
import { getReceiptPdf } from '@neeljyot/domain/contracts/payments';
import { financialYearOf } from '@neeljyot/domain/financial-year';
import type { FastifyReply } from 'fastify';

import { today } from '../context';
import { billHistory, viewBill } from '../services/bills/view';
import { billPaper } from '../services/documents/bill';
import { receiptPaper } from '../services/documents/receipt';
import { statementCsv, statementPaper } from '../services/documents/statement';
import { yearStatement } from '../services/ledger/statement';
import { viewPayment } from '../services/payments/view';
import { renderPdf, type Paper } from '../services/pdf/render';
import type { Router } from './support/mount';

const TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

function asFile(reply: FastifyReply, name: string, format: keyof typeof TYPES) {
  // Bill numbers and references come from the office's files, and may hold anything.
  const filename = `neeljyot-${name.replace(/\W+/g, '-')}.${format}`;
  return reply
    .type(TYPES[format])
    .header('content-disposition', `attachment; filename="${filename}"`);
}

export const billsRouter: Router = ({ route, ctx }) => {
  async function sendPdf(reply: FastifyReply, name: string, paper: Paper) {
    const pdf = await renderPdf(paper, ctx.clock.now());
    return asFile(reply, name, 'pdf').send(pdf);
  }

  route(listBills, ({ params, query }) => billHistory(ctx, { ...params, ...query }));

  route(getBill, ({ params, user }) => viewBill(ctx, params.id, user.id));

  route(getBillPdf, async ({ params, user, language, reply }) => {
    const bill = await viewBill(ctx, params.id, user.id);
    return sendPdf(reply, `bill-${bill.billNo}`, await billPaper(ctx, bill, language));
  });

  route(getReceiptPdf, async ({ params, user, language, reply }) => {
    const payment = await viewPayment(ctx, params.id, user?.id ?? null);
    const paper = await receiptPaper(ctx, payment, language);
    return sendPdf(reply, `receipt-${payment.receiptNo ?? payment.reference}`, paper);
  });

  route(getStatement, async ({ params: { customerNo }, query, language, reply }) => {
    const { format, fy = financialYearOf(today(ctx)) } = query;
    const statement = await yearStatement(ctx, customerNo, fy);
    const name = `statement-${customerNo}-${fy}`;
    return format === 'csv'
      ? asFile(reply, name, 'csv').send(statementCsv(statement, language))
      : sendPdf(reply, name, statementPaper(statement, language));
  });
};
