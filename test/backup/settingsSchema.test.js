import { settingsSchema } from '../../src/backup/format/settingsSchema';
import { FOCUS_SETTING_RANGES } from '../../src/domain/focusSettings';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

// A setting that the app accepts and the format refuses would prevent every export.
describe('settingsSchema', () => {
  it.each(['min', 'max'])('accepts the %s of each focus setting', bound => {
    const focus = { ...DEFAULT_SETTINGS.focus };
    for (const [name, range] of Object.entries(FOCUS_SETTING_RANGES)) {
      focus[name] = range[bound];
    }

    const settings = settingsSchema.parse({ ...DEFAULT_SETTINGS, focus });

    expect(settings.focus).toEqual(focus);
  });
});
