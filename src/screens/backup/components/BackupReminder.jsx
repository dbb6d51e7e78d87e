const BackupReminder = () => null;

export default BackupReminder;
