import { momentWords, requestWords } from '@attendance/client';
import type { EntrySheet } from '@attendance/contract';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import classes from './OvertimeOrder.module.css';

interface Props {
  id: string;
  sheet: EntrySheet;
}

/** The written order and consent that PP 35/2021 asks for. It shows on paper only. */
export function OvertimeOrder({ id, sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const standing = sheet.items.filter(({ status }) =>
    ['pending', 'approved'].includes(status),
  );
  const [first = sheet.items[0]] = standing;
  if (!first) return null;
  const people = new Map(sheet.people.map(person => [person.id, person]));
  const approved = standing.every(({ status }) => status === 'approved');
  const approval = approved ? standing[0]?.chain.at(-1) : undefined;
  return createPortal(
    <div className={`print-only ${classes.order}`}>
      <p>{sheet.companyName}</p>
      <h1>{t('requests.order.title')}</h1>
      <dl>
        <dt>{t('requests.order.number')}</dt>
        <dd>{id.slice(0, 8).toUpperCase()}</dd>
        <dt>{t('requests.when')}</dt>
        <dd>{requestWords(first).period}</dd>
        <dt>{t('requests.order.work')}</dt>
        <dd>{first.reason}</dd>
      </dl>
      <p>{t('requests.order.consent')}</p>
      <table>
        <thead>
          <tr>
            <th>No.</th>
            <th>{t('common.name')}</th>
            <th>{t('requests.order.employeeNumber')}</th>
            <th>{t('requests.order.job')}</th>
            <th>{t('requests.order.hours')}</th>
            <th className={classes.signature}>
              {t('requests.order.signature')}
            </th>
          </tr>
        </thead>
        <tbody>
          {standing.map((request, index) => {
            const person = people.get(request.employeeId);
            return (
              <tr key={request.id}>
                <td>{index + 1}</td>
                <td>{request.employeeName}</td>
                <td>{person?.employeeNumber}</td>
                <td>
                  {[person?.jobTitle, person?.department]
                    .filter(Boolean)
                    .join(', ')}
                </td>
                <td>{requestWords(request).amount}</td>
                <td />
              </tr>
            );
          })}
        </tbody>
      </table>
      <div className={classes.signers}>
        <div>
          <p>{t('requests.order.orderedBy')}</p>
          <p>{first.enteredByName ?? first.chain[0]?.approverName}</p>
        </div>
        <div>
          <p>{t('requests.order.approvedBy')}</p>
          <p>
            {approval?.at
              ? `${approval.approverName}, ${momentWords(approval.at, first.timeZone)}`
              : t('requests.order.notApproved')}
          </p>
        </div>
      </div>
    </div>,
    document.body,
  );
}
