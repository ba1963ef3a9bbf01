import { composeMessage } from '../../../../src/services/modes/digital/qsoMessages';
import {
  completeTransmission,
  getTxOffsetHz,
  receiveMessage,
  shouldTransmit,
  skipSlot,
  startCq,
  startReply,
  startTransmission,
  stopSequence,
} from '../../../../src/services/modes/digital/sequencer';
import { packMessage } from '../../../../src/services/modes/ftx/message/messageCodec';
import { createReceivedMessage } from '../../../support/ftx';

const SETTINGS = { ownCallsign: 'DL1XYZ', ownGrid: 'JO62', cqModifier: '', maxAttemptCount: 3 };
const TX_OFFSET_HZ = 1_650;

const callCq = (settings) => startCq({ ...SETTINGS, ...settings }, 'odd');

function replyTo(text, settings) {
  const message = createReceivedMessage(text);
  return startReply({ ...SETTINGS, ...settings }, message.sender, message);
}

function receiveText(sequence, text, fields) {
  return receiveMessage(sequence, createReceivedMessage(text, fields), TX_OFFSET_HZ);
}

/** Alternates own slots with receivedTexts, of which an empty one is silence. */
function runSlots(sequence, receivedTexts) {
  const sentTexts = [];
  for (const text of [...receivedTexts, '']) {
    if (shouldTransmit(sequence)) sentTexts.push(composeMessage(sequence));
    sequence = shouldTransmit(sequence)
      ? completeTransmission(startTransmission(sequence), sequence.step)
      : skipSlot(sequence);
    sequence = receiveText(sequence, text);
  }
  return { ...sequence, sentTexts };
}

it.each([
  [
    'a reply to a CQ',
    replyTo('CQ K1ABC FN42'),
    ['DL1XYZ K1ABC -12', 'DL1XYZ K1ABC RR73'],
    ['K1ABC DL1XYZ JO62', 'K1ABC DL1XYZ R-09', 'K1ABC DL1XYZ 73'],
  ],
  [
    'a reply that is confirmed with RRR',
    replyTo('CQ K1ABC FN42'),
    ['DL1XYZ K1ABC -12', 'DL1XYZ K1ABC RRR'],
    ['K1ABC DL1XYZ JO62', 'K1ABC DL1XYZ R-09', 'K1ABC DL1XYZ 73'],
  ],
  [
    'an own CQ',
    callCq({ cqModifier: 'POTA' }),
    ['DL1XYZ K1ABC FN42', 'DL1XYZ K1ABC R-12', 'DL1XYZ K1ABC 73'],
    ['CQ POTA DL1XYZ JO62', 'K1ABC DL1XYZ -09', 'K1ABC DL1XYZ RR73'],
  ],
  [
    'a caller that skips its locator',
    callCq(),
    ['DL1XYZ K1ABC -12', 'DL1XYZ K1ABC RR73'],
    ['CQ DL1XYZ JO62', 'K1ABC DL1XYZ R-09', 'K1ABC DL1XYZ 73'],
  ],
  [
    'a DXpedition, without a 73',
    replyTo('CQ KH7Z AJ10'),
    ['K1ABC RR73; DL1XYZ <KH7Z> -12', 'DL1XYZ RR73; W9XYZ <KH7Z> -08'],
    ['KH7Z DL1XYZ JO62', 'KH7Z DL1XYZ R-09'],
  ],
])('completes the QSO for %s', (_, sequence, receivedTexts, sentTexts) => {
  expect(runSlots(sequence, [...receivedTexts, ''])).toMatchObject({
    sentTexts,
    status: 'finished',
    isConfirmed: true,
    partner: { reportSentDb: -9, reportReceivedDb: -12 },
  });
});

it.each([
  [
    'DL1XYZ',
    'PJ4/K1ABC',
    ['<PJ4/K1ABC> DL1XYZ JO62', '<PJ4/K1ABC> DL1XYZ R-09', 'PJ4/K1ABC <DL1XYZ> RR73'],
  ],
  [
    'EA8/DL1XYZ',
    'K1ABC',
    ['<K1ABC> EA8/DL1XYZ', 'K1ABC <EA8/DL1XYZ> R-09', '<K1ABC> EA8/DL1XYZ RR73'],
  ],
  ['DL1XYZ/P', 'K1ABC', ['K1ABC DL1XYZ/P JO62', 'K1ABC DL1XYZ/P R-09', 'K1ABC DL1XYZ/P RR73']],
])('composes messages that can be packed from %s to %s', (ownCallsign, callsign, expectedTexts) => {
  const sequence = replyTo(`CQ ${callsign}`, { ownCallsign });

  const texts = ['call', 'rogerReport', 'RR73'].map((step) => composeMessage(sequence, step));

  expect(texts.filter(packMessage)).toEqual(expectedTexts);
});

it.each([
  ['CQ KH1/KH7Z', 'DL1XYZ KH7Z -12', 'DL1XYZ RR73; W9XYZ <KH1/KH7Z> -08'],
  ['CQ KH7Z AJ10', 'K1ABC RR73; DL1XYZ <KH1/KH7Z> -12', 'DL1XYZ KH7Z RR73'],
])('follows the sender of "%s" between its base and compound callsigns', (cqText, ...texts) => {
  expect(runSlots(replyTo(cqText), texts)).toMatchObject({
    isConfirmed: true,
    partner: { callsign: 'KH1/KH7Z', reportReceivedDb: -12 },
  });
});

it.each([
  ['grid', 'DL1XYZ K1ABC FN42', 'DL1XYZ K1ABC QA07', { grid: 'FN42' }],
  ['report', 'DL1XYZ K1ABC -12', 'DL1XYZ K1ABC +31', { reportReceivedDb: -12 }],
])(
  'keeps the partner’s %s when a low-confidence decode differs',
  (_, firstText, text, expected) => {
    const sequence = receiveText(replyTo(firstText), text, { isLowConfidence: true });

    expect(sequence.partner).toMatchObject(expected);
  },
);

it('replies in the slots in which the partner listens', () => {
  expect(replyTo('CQ K1ABC FN42').parity).toBe('odd');
});

it('gives up after maxAttemptCount unanswered transmissions', () => {
  const { sentTexts, status } = runSlots(callCq(), ['', '', '', '']);

  expect([sentTexts.length, status]).toEqual([3, 'unanswered']);
});

it('gives up on a partner that keeps repeating itself', () => {
  const { sentTexts, status } = runSlots(
    replyTo('DL1XYZ K1ABC FN42'),
    Array(6).fill('DL1XYZ K1ABC FN42'),
  );

  expect([sentTexts.length, status]).toEqual([3, 'unanswered']);
});

it.each([
  ['once when the partner is silent', '', 1],
  ['once when another station calls', 'DL1XYZ W9XYZ EN37', 1],
  ['again when the partner repeats its report', 'DL1XYZ K1ABC R-12', 2],
])('sends RR73 %s', (_, text, expectedCount) => {
  const { sentTexts } = runSlots(replyTo('DL1XYZ K1ABC FN42'), ['DL1XYZ K1ABC R-12', text, '', '']);

  expect(sentTexts.slice(1)).toEqual(Array(expectedCount).fill('K1ABC DL1XYZ RR73'));
});

it('stays with the partner when another station calls', () => {
  const sequence = replyTo('CQ K1ABC FN42');

  expect(receiveText(sequence, 'DL1XYZ W9XYZ -03')).toBe(sequence);
});

it('keeps the report fixed across repeats', () => {
  const sequence = receiveText(replyTo('DL1XYZ K1ABC FN42'), 'DL1XYZ K1ABC FN42', { snrDb: 4 });

  expect(composeMessage(sequence)).toBe('K1ABC DL1XYZ -09');
});

it('does not answer a low-confidence caller', () => {
  expect(receiveText(callCq(), 'DL1XYZ K1ABC FN42', { isLowConfidence: true }).step).toBe('cq');
});

it('does not confirm a QSO in which no report was received', () => {
  expect(receiveText(replyTo('CQ K1ABC FN42'), 'DL1XYZ K1ABC RR73').isConfirmed).toBe(false);
});

it('ignores the partner after a stop', () => {
  const sequence = receiveText(stopSequence(replyTo('CQ K1ABC FN42')), 'DL1XYZ K1ABC -12');

  expect(shouldTransmit(sequence)).toBe(false);
});

it.each([
  [1_660, 'frequencyInUse'],
  [1_240, 'sending'],
])('treats an answer to another station at %i Hz as "%s"', (frequencyHz, expectedStatus) => {
  expect(receiveText(replyTo('CQ K1ABC FN42'), 'W9XYZ K1ABC -05', { frequencyHz }).status).toBe(
    expectedStatus,
  );
});

it('answers a DXpedition’s report on its frequency', () => {
  const sequence = receiveText(replyTo('CQ KH7Z AJ10'), 'K1ABC RR73; DL1XYZ <KH7Z> -12', {
    frequencyHz: 360,
  });

  expect(getTxOffsetHz(sequence, TX_OFFSET_HZ)).toBe(360);
});
