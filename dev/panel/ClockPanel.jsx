import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../src/domain/durations';

const STEP_MINUTES = {
  '+1 min': 1,
  '+5 min': 5,
  '+25 min': 25,
  '+1 hour': MINUTES_PER_HOUR,
  '+1 day': MINUTES_PER_DAY,
  '+14 days': 14 * MINUTES_PER_DAY,
};
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

const ClockPanel = ({ controls }) => {
  const { clock } = controls.services;
  const timeZone = clock.getTimeZone();

  return (
    <fieldset>
      <legend>Clock</legend>
      <p>{new Date(clock.getCurrentTime()).toLocaleString([], { timeZone })}</p>
      {Object.entries(STEP_MINUTES).map(([title, minuteCount]) => (
        <button key={title} onClick={() => controls.advanceClock(minuteCount)}>
          {title}
        </button>
      ))}
      <label>
        Time zone
        <select
          value={timeZone}
          onChange={({ target }) =>
            controls.setServiceState('clock', { timeZone: target.value })
          }
        >
          {[...new Set([timeZone, ...TIME_ZONES])].map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
};

export default ClockPanel;
