import { createCable } from '../../../dev/factories/records';
import { putRecord } from './recordChanges';
import { decodeRecord, encodeRecord } from './recordEncoding';

const cable = createCable('camera/out', 'monitor/in', { label: `Bühne "Süd"'; DROP TABLE cable` });
const storedCable = encodeRecord(putRecord('cable', cable));

it('decodes what it encoded', () => {
  expect(decodeRecord(storedCable)).toEqual({ type: 'cable', record: cable });
});

it('preserves a field from a newer app version', () => {
  const payload = JSON.stringify({ ...JSON.parse(storedCable.payload), jacketColor: 'red' });

  const reencodedCable = encodeRecord(decodeRecord({ ...storedCable, payload }));

  expect(JSON.parse(reencodedCable.payload).jacketColor).toBe('red');
});

it.each(['{"cableTypeId":', '{"cableTypeId":7}', 'null'])(
  'does not decode the payload %s',
  (payload) => {
    expect(decodeRecord({ ...storedCable, payload })).toBeUndefined();
  },
);
