const TIME_TEXT_LENGTH = 'HH:mm'.length;

/** Returns `wallTime` as `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`. */
export const splitWallTime = wallTime => {
  const [date, time] = new Date(wallTime).toISOString().split('T');
  return { date, time: time.slice(0, TIME_TEXT_LENGTH) };
};

/** Replaces the 'date' or 'time' part of `wallTime` with `text`. */
export const replaceWallTimePart = (wallTime, partName, text) => {
  const { date, time } = { ...splitWallTime(wallTime), [partName]: text };
  return Date.parse(`${date}T${time}Z`);
};
