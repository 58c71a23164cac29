import { inFives } from '@neeljyot/domain/contact';

import { columns, stack, type Block } from '../pdf/blocks';
import { INK } from '../pdf/ink';
import { BOLD, caption, pairs } from '../pdf/parts';
import { text } from '../pdf/text';
import type { Words } from './words';

/** It has no mobile or e-mail: guests read these documents, and anyone may be sent one. */
export interface Addressee {
  customerNo: string;
  name: string;
  address?: string;
}

/** How every document opens: whose it is, beside its own particulars. */
export function addressedTo(
  { customerNo, name, address }: Addressee,
  { say }: Words,
  particulars: Parameters<typeof pairs>[0],
): Block {
  const whose = stack(
    [
      caption(say('customer')),
      text(name, { ...BOLD, size: 14 }),
      address !== undefined && text(address, { ink: INK.secondary }),
    ],
    2,
  );
  return columns([whose, pairs([[say('customerNo'), inFives(customerNo)], ...particulars])], {
    shares: [14, 15],
    gap: 24,
  });
}
