const NotificationPanel = ({ services: { clock, notifier } }) => {
  const { scheduled, ongoing } = notifier.state;
  const formatTime = timestampMs =>
    new Date(timestampMs).toLocaleTimeString([], {
      timeZone: clock.getTimeZone(),
    });

  return (
    <fieldset>
      <legend>Scheduled and ongoing notifications</legend>
      {scheduled.size + ongoing.size === 0 && <p>None</p>}
      {[...scheduled].map(([id, { fireAt, title, body }]) => (
        <p key={id}>
          {formatTime(fireAt)} <b>{title}</b> {body}
        </p>
      ))}
      {[...ongoing].map(([id, { title, body }]) => (
        <p key={id}>
          Ongoing: <b>{title}</b> {body}
        </p>
      ))}
    </fieldset>
  );
};

export default NotificationPanel;
