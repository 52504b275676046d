import { listTackleOptions } from './tackleOptions';

describe('listTackleOptions', () => {
  it('keeps the first spelling of a repeated value', () => {
    expect(listTackleOptions(['ronnie', 'Chod', 'Ronnie'], '')).toEqual(['ronnie', 'Chod']);
  });

  it('omits empty values', () => {
    expect(listTackleOptions([null, '', 'Chod'], '')).toEqual(['Chod']);
  });

  it('filters by partly typed text', () => {
    expect(listTackleOptions(['Pink pop-up', 'Wafter'], 'POP')).toEqual(['Pink pop-up']);
  });

  it('keeps every option when the text matches one completely', () => {
    expect(listTackleOptions(['Boilie', 'Wafter'], 'wafter')).toEqual(['Boilie', 'Wafter']);
  });
});
