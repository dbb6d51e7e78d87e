import { useEffect, useReducer } from 'react';
import './panel.css';
import ClockPanel from './ClockPanel';
import NotificationPanel from './NotificationPanel';
import ScenarioPanel from './ScenarioPanel';
import ServiceStatePanel from './ServiceStatePanel';
import WatchPanel from './WatchPanel';

const REFRESH_INTERVAL_MS = 500;
const WIDE_WINDOW_QUERY = window.matchMedia('(min-width: 760px)');

const DevPanel = ({ controls }) => {
  // The fakes' state is mutable and has no change events.
  const [, refreshPanel] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (!WIDE_WINDOW_QUERY.matches) {
    return null;
  }

  return (
    <div onChange={refreshPanel}>
      <ScenarioPanel />
      <ClockPanel controls={controls} />
      <ServiceStatePanel controls={controls} />
      <WatchPanel services={controls.services} />
      <NotificationPanel services={controls.services} />
    </div>
  );
};

export default DevPanel;
