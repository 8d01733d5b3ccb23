import type { Schemas } from '../../../src/api/types';

export function buildItem(
  id: string,
  fields: Partial<Schemas['ItemSummary']> = {},
): Schemas['ItemSummary'] {
  return {
    id,
    source: 'ledger',
    kind: 'payment_not_cleared',
    date: '2026-12-29',
    description: 'Cheque 004512',
    party: '',
    reference: '',
    amount: '-2000.00',
    ageDays: 2,
    isCarriedForward: false,
    ...fields,
  };
}

export function buildMatch(party: string): Schemas['MatchSummary'] {
  const line = {
    date: '2026-12-10',
    reference: '',
    amount: '500.00',
    isCarriedForward: false,
  };
  return {
    rule: 'party_and_date',
    amount: line.amount,
    statementLines: [{ ...line, party: '', description: `NEFT ${party}` }],
    bookLines: [{ ...line, party, description: 'Receipt' }],
  };
}

/** A statement that fully explains the difference on the HDFC Bank fixture. */
export function buildProposal(): Schemas['StatementProposal'] {
  return {
    attachmentId: '',
    fileName: 'statement.csv',
    direction: 'as_printed',
    scopeKind: 'group',
    scopeName: 'HDFC Bank',
    canApply: true,
    flags: [],
    openingBalance: '100000.00',
    closingBalance: '121410.00',
    ledgerBalance: '120000.00',
    difference: '-1410.00',
    openingGap: '0.00',
    unexplainedAmount: '0.00',
    lineCount: 2,
    matchedLineCount: 1,
    matches: [buildMatch('Apex Motors')],
    items: [
      buildItem('item-cheque'),
      buildItem('item-charges', {
        source: 'statement',
        kind: 'not_in_books',
        description: 'Bank charges',
        amount: '590.00',
      }),
    ],
    clearedItems: [],
  };
}
