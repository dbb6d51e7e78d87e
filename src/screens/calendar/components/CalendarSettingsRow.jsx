const CalendarSettingsRow = () => null;

export default CalendarSettingsRow;
