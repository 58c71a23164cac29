export const UNKNOWN_ACCOUNT = `
  select line, 'customerNo', format('there is no account %s. Import accounts first', customer_no)
  from staged s where not exists (select from accounts where customer_no = s.customer_no)`;
