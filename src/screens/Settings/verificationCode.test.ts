import { extractCode } from './verificationCode';

test.each(['012345', 'Your Maju code: 012 345', '0123456', '٠١٢٣٤٥', '०१२३४५', '၀၁၂၃၄၅'])(
  '"%s" is the code 012345',
  (text) => {
    expect(extractCode(text)).toBe('012345');
  },
);
