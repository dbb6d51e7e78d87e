const STEP_MINUTES = {
  '+1 min': 1,
  '+5 min': 5,
  '+25 min': 25,
  '+1 hour': 60,
  '+1 day': 1440,
  '+14 days': 20160,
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
