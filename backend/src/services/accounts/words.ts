import { Refusal } from '../refusal';

export const ownerOnly = () =>
  new Refusal(403, 'owner_only', {
    en: 'Only the owner of this account can do that.',
    gu: 'આ કામ ફક્ત ખાતાના માલિક જ કરી શકે છે.',
    hi: 'यह काम केवल खाते के मालिक ही कर सकते हैं।',
  });

export const alreadyLinked = () =>
  new Refusal(409, 'already_linked', {
    en: 'Already linked; ask the owner for an invitation',
    gu: 'આ ખાતું પહેલેથી જોડાયેલું છે; માલિક પાસે આમંત્રણ માગો',
    hi: 'यह खाता पहले से जुड़ा है; मालिक से निमंत्रण माँगें',
  });
