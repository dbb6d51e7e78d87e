import {
  getEarliestBrowsableDate,
  getMonthRange,
} from '../../src/domain/calendarMonths';

describe('calendar months', () => {
  it.each([
    ['2027-01-14', '2025-01-14'],
    ['2028-02-29', '2026-02-28'],
  ])('limits browsing on %s to %s', (todayDate, expectedDate) => {
    expect(getEarliestBrowsableDate(todayDate)).toBe(expectedDate);
  });

  it.each([
    ['2026-12-01', '2026-12-31'],
    ['2028-02-01', '2028-02-29'],
  ])('ends the month %s on %s', (month, expectedDate) => {
    expect(getMonthRange(month).toDate).toBe(expectedDate);
  });
});
