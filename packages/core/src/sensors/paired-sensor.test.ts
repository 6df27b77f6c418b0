import { describe, expect, it } from 'vitest';
import { parseWheelCircumference } from './paired-sensor';

describe('parseWheelCircumference', () => {
  it.each(['2105', ' 2105 ', '2,105', '2.105', '2 105', '2105 mm', '２１０５'])(
    'reads "%s" as 2105 mm',
    (text) => {
      expect(parseWheelCircumference(text)).toEqual({ value: 2105 });
    },
  );

  it.each(['', '29', '700', '210.5', '-2105', '21050', 'large'])(
    'refuses "%s" and names the range',
    (text) => {
      expect(parseWheelCircumference(text).error).toContain('millimetres, from 900 to 3,000');
    },
  );
});
