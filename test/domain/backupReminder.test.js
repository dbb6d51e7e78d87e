import { isBackupReminderDue } from '../../src/domain/backupReminder';
import { parseTime } from '../support/builders';

describe('isBackupReminderDue', () => {
  it.each([
    [null, null, false],
    ['2026-12-31T14:31', null, false],
    ['2026-12-31T14:30', null, true],
    ['2026-11-01T00:00', '2026-12-31T14:31', false],
    ['2026-11-01T00:00', '2026-12-31T14:30', true],
  ])(
    'with a first change at %s and a dismissal at %s returns %s on 14 January',
    (changed, dismissed, expected) => {
      const settings = {
        firstChangeSinceBackupAt: changed && parseTime(changed),
        backupReminderDismissedAt: dismissed && parseTime(dismissed),
      };

      expect(isBackupReminderDue(settings, parseTime('14:30'))).toBe(expected);
    },
  );
});
