const CalendarSection = () => null;

export default CalendarSection;
