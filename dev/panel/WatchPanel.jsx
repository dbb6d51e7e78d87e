import { useState } from 'react';
import { useSimulatedWatch } from './useSimulatedWatch';

const MALFORMED_MESSAGE = '{"version":1,"records":[{"id":';

const ACTIONS = [
  {
    label: 'Log',
    name: 'logMoment',
    timerStates: ['stopped', 'running', 'paused'],
  },
  { label: 'Start', name: 'startTimer', timerStates: ['stopped'] },
  { label: 'Pause', name: 'pauseTimer', timerStates: ['running'] },
  { label: 'Resume', name: 'resumeTimer', timerStates: ['paused'] },
  { label: 'Stop', name: 'stopTimer', timerStates: ['running', 'paused'] },
];

const WatchPanel = ({ services }) => {
  const [isConnected, setIsConnected] = useState(true);
  const [activityId, setActivityId] = useState(null);
  const { snapshot, pendingRecords, findOpenEntry, performAction } =
    useSimulatedWatch(services, isConnected);

  const activities = snapshot
    ? snapshot.groups.flatMap(group => group.activities)
    : [];
  const activity =
    activities.find(({ id }) => id === activityId) ?? activities[0];
  const timerState =
    activity && (findOpenEntry(activity.id)?.state ?? 'stopped');

  const handleSendMalformedMessage = () =>
    services.watchConnection.state.receiveMessages([MALFORMED_MESSAGE]);

  return (
    <fieldset>
      <legend>Watch</legend>
      <p>
        {isConnected ? 'Connected' : 'Disconnected'}, {pendingRecords.length}{' '}
        pending
      </p>
      {activity ? (
        <label>
          Activity
          <select
            value={activity.id}
            onChange={event => setActivityId(event.target.value)}
          >
            {activities.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        </label>
      ) : (
        <p>Add an activity on the phone first.</p>
      )}
      {ACTIONS.map(({ label, name, timerStates }) => (
        <button
          key={name}
          type="button"
          disabled={!timerStates.includes(timerState)}
          onClick={() => performAction(name, activity)}
        >
          {label}
        </button>
      ))}
      <button type="button" onClick={() => setIsConnected(!isConnected)}>
        {isConnected ? 'Disconnect' : 'Reconnect'}
      </button>
      <button
        type="button"
        disabled={!isConnected}
        onClick={handleSendMalformedMessage}
      >
        Send a malformed message
      </button>
    </fieldset>
  );
};

export default WatchPanel;
